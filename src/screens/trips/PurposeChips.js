import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';

import { TRIP_LIMITS } from '../../../domain/trips/trips';
import { Chip, ChipRow } from '../../components/Chip';
import { useAccount } from '../../context/AccountContext';
import { useAction } from '../../hooks/useAction';
import { useSuggestedPurposes } from '../../hooks/useTrips';
import { setTripPurpose } from '../../services/trips/tripPurposes';
import { TextDialog } from './TextDialog';

/** Chooses a suggested purpose in one tap, or a typed one. Pressing the chosen one clears it. */
export function PurposeChips({ value, onChange }) {
  const suggestedPurposes = useSuggestedPurposes();
  // The initial or typed purpose comes first, to be in view. A pressed chip does not move.
  const [firstPurpose, setFirstPurpose] = useState(value);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const purposes = [...new Set([firstPurpose, ...suggestedPurposes, value])].filter(Boolean);

  function saveTypedPurpose(purpose) {
    setIsDialogOpen(false);
    setFirstPurpose(purpose);
    onChange(purpose);
  }

  return (
    <>
      <ChipRow>
        <Chip
          icon={Pencil}
          label="Purpose"
          aria-label="Type a purpose"
          onPress={() => setIsDialogOpen(true)}
        />
        {purposes.map((purpose) => (
          <Chip
            key={purpose}
            label={purpose}
            isSelected={purpose === value}
            onPress={() => onChange(purpose === value ? '' : purpose)}
          />
        ))}
      </ChipRow>
      {isDialogOpen ? (
        <TextDialog
          title="What was it for?"
          label="Purpose"
          initialText={value}
          maxLength={TRIP_LIMITS.maxTextLength}
          onSave={saveTypedPurpose}
          onCancel={() => setIsDialogOpen(false)}
        />
      ) : null}
    </>
  );
}

/** Saves the purpose of `trip` as soon as it is chosen. */
export function PurposeControl({ trip }) {
  const account = useAccount();
  const save = useAction((purpose) => setTripPurpose(account, [trip.id], purpose));
  return <PurposeChips value={trip.purpose} onChange={save.run} />;
}
