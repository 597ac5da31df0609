import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import ScanLine from 'lucide-react-native/icons/scan-line';

import { ListRow } from '../../components/ListRow';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { findRegistration } from '../../services/documents/documents';
import { Thumbnail } from './Thumbnail';

const TITLE = 'Registration document';

export function RegistrationRow({ vehicle }) {
  const navigation = useNavigation();
  const { data: registration } = useLocalQuery(
    ['registration', vehicle.id, vehicle.registrationDocId],
    (account) => findRegistration(account, vehicle),
  );

  if (registration === undefined) return <ListRow icon={FileText} title={TITLE} />;
  if (registration) {
    return (
      <ListRow
        leading={<Thumbnail file={registration} size={40} />}
        title={TITLE}
        onPress={() => navigation.navigate('Document', { documentId: registration.id })}
      />
    );
  }
  if (!vehicle.access.canEdit) return <ListRow icon={FileText} title="No registration document" />;

  const scanParams = { target: 'registration', vehicleId: vehicle.id, returnTo: 'VehicleEditor' };
  return (
    <ListRow
      icon={ScanLine}
      title="Add the registration"
      subtitle="Scan it once, and show it even offline"
      onPress={() => navigation.navigate('Scan', scanParams)}
    />
  );
}
