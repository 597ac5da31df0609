import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';

import { LIMITED_RECORD_KINDS } from '../../../domain/plans';
import { formatCount } from '../../../domain/text';
import { Banner } from '../../components/Banner';

const MAX_ANNOUNCED_RECORD_COUNT = 3;

/** Announces the free plan's record limit, so that it is not first met at a pump. */
export function RecordLimitNotice({ vehicle, kind }) {
  const navigation = useNavigation();
  const { remainingRecordCount, canManage } = vehicle.access;
  if (remainingRecordCount > MAX_ANNOUNCED_RECORD_COUNT || !LIMITED_RECORD_KINDS.includes(kind)) {
    return null;
  }
  const upgradeAction = {
    label: 'Premium',
    onPress: () => navigation.navigate('Paywall', { reason: 'recordLimit' }),
  };
  return (
    <Banner icon={Crown} tone="warning" action={canManage && upgradeAction}>
      {`${formatCount(remainingRecordCount, 'record')} left on the free plan.`}
    </Banner>
  );
}
