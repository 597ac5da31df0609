import { useNavigation } from '@react-navigation/native';

import { FREE_RECORD_LIMIT } from '../../domain/plans';
import { showToast } from '../feedback/toast';
import { getEnergyWording, getMainEnergyType } from '../formatting/energyWording';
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

/** Returns the action with which an empty state starts the logbook of `vehicle`. */
export function createLogFillAction(vehicle, addRecord) {
  const { fill } = getEnergyWording(getMainEnergyType(vehicle));
  return { label: `Log a ${fill}`, onPress: () => addRecord(vehicle, { kind: 'fuel' }) };
}
