import { View } from 'react-native';

import { isMissingPurpose } from '../../../domain/trips/classification';
import { TRIP_LIMITS } from '../../../domain/trips/trips';
import { Chip, ChipRow } from '../../components/Chip';
import { FormTextField } from '../../components/form/FormTextField';
import { setFormValues } from '../../components/form/setFormValues';
import { useSuggestedPurposes } from '../../hooks/useTrips';

/** Suggests purposes while the `formValues` are those of a business trip without one. */
export function PurposeField({ form, formValues }) {
  const suggestedPurposes = useSuggestedPurposes();
  return (
    <View>
      <FormTextField
        form={form}
        name="purpose"
        nextName="destination"
        label="Purpose"
        placeholder="Optional"
        maxLength={TRIP_LIMITS.maxTextLength}
      />
      {isMissingPurpose(formValues) ? (
        <ChipRow>
          {suggestedPurposes.map((text) => (
            <Chip key={text} label={text} onPress={() => setFormValues(form, { purpose: text })} />
          ))}
        </ChipRow>
      ) : null}
    </View>
  );
}
