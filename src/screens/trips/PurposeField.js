import { View } from 'react-native';

import { TRIP_LIMITS } from '../../../domain/trips/trips';
import { Chip, ChipRow } from '../../components/Chip';
import { FormTextField } from '../../components/form/FormTextField';
import { setFormValues } from '../../components/form/setFormValues';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { listRecentPurposes } from '../../services/trips/tripQueries';

const MAX_SUGGESTION_COUNT = 6;

/** Offers the purposes of recent trips while the field is empty. */
export function PurposeField({ form, purpose }) {
  const { data: recentPurposes = [] } = useLocalQuery(['recentPurposes'], listRecentPurposes);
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
      {purpose === '' && recentPurposes.length > 0 ? (
        <ChipRow>
          {recentPurposes.slice(0, MAX_SUGGESTION_COUNT).map((text) => (
            <Chip key={text} label={text} onPress={() => setFormValues(form, { purpose: text })} />
          ))}
        </ChipRow>
      ) : null}
    </View>
  );
}
