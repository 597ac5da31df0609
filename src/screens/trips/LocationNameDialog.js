import { useState } from 'react';

import { TRIP_LIMITS } from '../../../domain/trips/trips';
import { Chip, ChipGroup } from '../../components/Chip';
import { Dialog } from '../../components/Dialog';
import { TextField } from '../../components/form/TextField';
import { useAccount } from '../../context/AccountContext';
import { useAction } from '../../hooks/useAction';
import { saveNamedLocation } from '../../services/trips/namedLocations';

const COMMON_NAMES = ['Home', 'Office', 'School'];

/** Names a `{ lat, lng }` `location`, or renames one that has an `id`. */
export function LocationNameDialog({ location, onClose }) {
  const account = useAccount();
  const [name, setName] = useState(location.name ?? '');
  const save = useAction(async () => {
    await saveNamedLocation(account, { ...location, name: name.trim() });
    onClose();
  });

  return (
    <Dialog
      title={location.id ? 'Rename this place' : 'Name this place'}
      message="Every trip that starts or ends nearby takes the name. It stays on this phone."
      confirmLabel="Save"
      isConfirmDisabled={name.trim() === ''}
      onConfirm={() => save.run()}
      onCancel={onClose}
    >
      <TextField
        label="Name"
        value={name}
        maxLength={TRIP_LIMITS.maxLocationNameLength}
        onChangeText={setName}
      />
      <ChipGroup>
        {COMMON_NAMES.map((commonName) => (
          <Chip
            key={commonName}
            label={commonName}
            isSelected={name === commonName}
            onPress={() => setName(commonName)}
          />
        ))}
      </ChipGroup>
    </Dialog>
  );
}
