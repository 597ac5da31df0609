import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';

import { FREE_RECORD_LIMIT } from '../../../domain/plans';
import { getVehicleName } from '../../../domain/vehicles';
import { Banner } from '../../components/Banner';
import { MissingScreen } from '../../components/MissingScreen';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { getKindLabel } from '../../formatting/energyWording';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { getRecordDetails } from '../../services/records';
import { AttachmentList } from '../documents/AttachmentList';
import { RecordActions } from './RecordActions';
import { RecordSummary } from './RecordSummary';

export function RecordDetailScreen({ navigation, route }) {
  const { recordId } = route.params;
  const query = useLocalQuery(['recordDetails', recordId], (account) =>
    getRecordDetails(account, recordId),
  );
  if (query.data === null) return <MissingScreen subject="record" />;

  const { record, vehicle, access } = query.data ?? {};
  const editAction = access?.canEdit && {
    icon: Pencil,
    label: 'Edit record',
    onPress: () => navigation.navigate('RecordEditor', { vehicleId: vehicle.id, original: record }),
  };
  const upgradeAction = { label: 'Premium', onPress: () => navigation.navigate('Paywall') };

  return (
    <Screen
      title={record ? getKindLabel(record) : 'Record'}
      subtitle={vehicle && getVehicleName(vehicle)}
      actions={[editAction]}
    >
      <QueryState query={query}>
        {(details) => (
          <ScrollBody>
            {access.isBeyondLimit ? (
              <Banner icon={Lock} tone="warning" action={vehicle.access.canManage && upgradeAction}>
                The free plan keeps the first {FREE_RECORD_LIMIT} records editable. This one is
                read-only.
              </Banner>
            ) : null}
            <RecordSummary details={details} />
            <AttachmentList recordId={recordId} />
            <RecordActions details={details} />
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}
