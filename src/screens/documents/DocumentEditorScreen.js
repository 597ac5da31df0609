import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { DOCUMENT_KIND_LABELS, DOCUMENT_LIMITS, isPdf } from '../../../domain/documents/documents';
import { getVehicleName } from '../../../domain/vehicles';
import { Chip, ChipGroup } from '../../components/Chip';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { setFormValues } from '../../components/form/setFormValues';
import { MissingScreen } from '../../components/MissingScreen';
import { toOptions } from '../../components/OptionSheet';
import { colors, radii } from '../../constants/theme';
import { useAccount, useVehicle } from '../../context/AccountContext';
import { showToast } from '../../feedback/toast';
import { createResolver, requireValue } from '../../formatting/inputs';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { saveDocument } from '../../services/documents/documents';
import { Thumbnail } from './Thumbnail';

const getDefaultKind = (file) => (isPdf(file) ? 'invoice' : 'photo');

/** Params: `vehicleId`, and either the picked `file` to add or the document `original` to edit. */
export function DocumentEditorScreen({ route }) {
  const { vehicleId, file, original } = route.params;
  const account = useAccount();
  const vehicle = useVehicle(vehicleId);
  const form = useForm({
    defaultValues: {
      fileName: (original ?? file).fileName,
      kind: original?.kind ?? getDefaultKind(file),
    },
    resolver: createResolver(({ fileName }) => ({
      fileName: requireValue({ value: fileName.trim() }, 'Enter a name.'),
    })),
  });
  const kind = useWatch({ control: form.control, name: 'kind' });
  const { isDirty } = form.formState;
  const leaveScreen = useLeaveGuard(isDirty || !original);

  const save = useAction(
    form.handleSubmit(async (values) => {
      await saveDocument(account, { vehicle, file, original, ...values });
      account.adapters.haptics.signalSuccess();
      showToast('Document saved.');
      leaveScreen();
    }),
  );

  if (!vehicle) return <MissingScreen subject="vehicle" />;
  return (
    <FormScreen
      title={original ? 'Edit document' : 'Add document'}
      subtitle={getVehicleName(vehicle)}
      submit={save}
    >
      <Thumbnail file={original ?? file} style={styles.preview} />
      <FormTextField
        form={form}
        name="fileName"
        label="Name"
        maxLength={DOCUMENT_LIMITS.maxFileNameLength}
        selectTextOnFocus
      />
      <Field
        label="Type"
        hint={kind === 'registration' && 'It shows on Overview, and opens offline.'}
      >
        <ChipGroup>
          {toOptions(DOCUMENT_KIND_LABELS).map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              isSelected={value === kind}
              onPress={() => setFormValues(form, { kind: value })}
            />
          ))}
        </ChipGroup>
      </Field>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  preview: { aspectRatio: 2, borderRadius: radii.card, borderWidth: 1, borderColor: colors.border },
});
