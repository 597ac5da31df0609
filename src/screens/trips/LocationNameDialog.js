import { TRIP_LIMITS } from '../../../domain/trips/trips';
import { useAccount } from '../../context/AccountContext';
import { saveNamedLocation } from '../../services/trips/namedLocations';
import { TextDialog } from './TextDialog';

const COMMON_NAMES = ['Home', 'Office', 'School'];

/** Names a `{ lat, lng }` `location`, or renames one that has an `id`. */
export function LocationNameDialog({ location, onClose }) {
  const account = useAccount();

  async function saveName(name) {
    await saveNamedLocation(account, { ...location, name });
    onClose();
  }

  return (
    <TextDialog
      title={location.id ? 'Rename this place' : 'Name this place'}
      message="Every trip that starts or ends nearby takes the name."
      label="Name"
      initialText={location.name}
      maxLength={TRIP_LIMITS.maxLocationNameLength}
      suggestions={COMMON_NAMES}
      onSave={saveName}
      onCancel={onClose}
    />
  );
}
