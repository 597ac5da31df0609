import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useForm } from 'react-hook-form';

import { PART_LIMITS } from '../../../domain/parts/catalog';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { setFormValues } from '../../components/form/setFormValues';
import { colors } from '../../constants/theme';
import { useAccount, useUser } from '../../context/AccountContext';
import { showToast } from '../../feedback/toast';
import {
  createResolver,
  formatOdometerInput,
  parseIntegerInput,
  parseSpanField,
  requireValue,
} from '../../formatting/inputs';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { savePartLife } from '../../services/reminders/parts';

function createFormValues({ lifeKm, lifeMonths }, units) {
  return { lifeKm: formatOdometerInput(lifeKm, units), lifeMonths: String(lifeMonths ?? '') };
}

function parseFields(formValues, part, units) {
  const { maxLifeKm, maxLifeMonths } = PART_LIMITS;
  const lifeKm = parseSpanField(formValues.lifeKm, part.lifeKm, units, maxLifeKm);
  const lifeMonths = parseIntegerInput(formValues.lifeMonths, { min: 1, max: maxLifeMonths });
  return {
    lifeKm,
    lifeMonths:
      lifeKm.value === null ? requireValue(lifeMonths, 'Enter a distance or a time.') : lifeMonths,
  };
}

/** Params: `vehicleId`, and `part` as `listPartConditions` returns it. */
export function PartLifeEditorScreen({ route }) {
  const { vehicleId, part } = route.params;
  const account = useAccount();
  const { units } = useUser();
  const form = useForm({
    defaultValues: createFormValues(part, units),
    resolver: createResolver((formValues) => parseFields(formValues, part, units)),
  });
  const leaveScreen = useLeaveGuard(form.formState.isDirty);

  const save = useAction(
    form.handleSubmit(async (life) => {
      await savePartLife(account, vehicleId, { key: part.key, ...life });
      account.adapters.haptics.signalSuccess();
      showToast('Service life saved.');
      leaveScreen();
    }),
  );

  const fieldProps = { form, placeholder: 'No limit', inputMode: 'numeric' };
  return (
    <FormScreen title="Service life" subtitle={part.label} submit={save}>
      <AppText color={colors.textSecondary}>
        How long this part lasts on your vehicle. Wear follows whichever runs out first.
      </AppText>
      <FormTextField
        {...fieldProps}
        name="lifeKm"
        nextName="lifeMonths"
        label="Distance"
        unit={units}
      />
      <FormTextField {...fieldProps} name="lifeMonths" label="Time" unit="months" />
      <Button
        variant="text"
        icon={RotateCcw}
        label="Use the typical values"
        onPress={() => setFormValues(form, createFormValues(part.defaultLife, units))}
      />
    </FormScreen>
  );
}
