import { useNavigation } from '@react-navigation/native';

import { FREE_RECORD_LIMIT } from '../../domain/plans';
import { showToast } from '../feedback/toast';
import { canAddRecord } from '../services/access';

/**
 * Returns `addRecord(vehicle, draft)`, which opens the record editor on `draft` (record fields, at
 * least `kind`), or says first that the free plan has no room for it.
 */
export function useAddRecord() {
  const navigation = useNavigation();

  return function addRecord(vehicle, draft) {
    if (canAddRecord(vehicle, draft.kind)) {
      navigation.navigate('RecordEditor', { vehicleId: vehicle.id, draft });
    } else if (vehicle.role === 'owner') {
      navigation.navigate('Paywall', { reason: 'recordLimit' });
    } else {
      showToast(`This vehicle holds the ${FREE_RECORD_LIMIT} records of its owner’s free plan.`, {
        isError: true,
      });
    }
  };
}
