import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { RECORD_KINDS } from '../../../domain/records';
import { COMPLETING_KINDS } from '../../../domain/reminders/matching';
import { formatCount } from '../../../domain/text';
import { getVehicleName } from '../../../domain/vehicles';
import { FormScreen } from '../../components/form/FormScreen';
import { setFormValues } from '../../components/form/setFormValues';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAccount, useFormatter, useUser } from '../../context/AccountContext';
import { showToast } from '../../feedback/toast';
import { getKindLabel } from '../../formatting/energyWording';
import { createResolver } from '../../formatting/inputs';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useScanResult } from '../../hooks/useScanResult';
import { saveRecord } from '../../services/records';
import { listRecordWarnings } from '../../services/recordWarnings';
import { ScanSummary } from '../documents/ScanSummary';
import { ExpenseFields } from './ExpenseFields';
import { getKindChanges } from './figureChanges';
import { FuelFields } from './FuelFields';
import { MaintenanceFields } from './MaintenanceFields';
import { MileageFields } from './MileageFields';
import { OptionalFields } from './OptionalFields';
import {
  createRecordFormValues,
  parseRecordFields,
  readPartialRecord,
  toRecordValues,
} from './recordForm';
import { RecordLimitNotice } from './RecordLimitNotice';
import { getScannedFormValues, getScannedKind } from './scannedValues';
import { confirmWarnings } from './warningQuestions';

const FIELDS_BY_KIND = {
  fuel: FuelFields,
  maintenance: MaintenanceFields,
  expense: ExpenseFields,
  odometer: MileageFields,
};

/** "Mark done" can be an expense, such as insurance, unless it services a part. */
function listSelectableKinds({ kind, reminderIds, partIds }, { access }) {
  if (access.remainingRecordCount === 0) return [kind];
  if (reminderIds.length === 0) return RECORD_KINDS;
  return partIds.length > 0 ? [kind] : COMPLETING_KINDS;
}

function describeSave({ kind, energyType, reminderIds }, original) {
  const label = getKindLabel({ kind, energyType });
  const doneCount = reminderIds.filter((id) => !original?.reminderIds.includes(id)).length;
  if (doneCount === 0) return `${label} saved.`;
  return `${label} saved, and ${formatCount(doneCount, 'reminder')} marked done.`;
}

export function RecordEditor({ vehicle, original, initialRecord, scan }) {
  const navigation = useNavigation();
  const account = useAccount();
  const formatter = useFormatter();
  const context = { user: useUser(), formatter, original };
  const [defaultValues] = useState(() => createRecordFormValues(initialRecord, context));
  const form = useForm({
    defaultValues,
    resolver: createResolver((formValues) => parseRecordFields(formValues, context)),
  });
  const formValues = useWatch({ control: form.control });
  const record = readPartialRecord(formValues, vehicle.id, context);
  const leaveScreen = useLeaveGuard(form.formState.isDirty);
  const setValues = (values) => setFormValues(form, values);

  const kinds = original ? [original.kind] : listSelectableKinds(initialRecord, vehicle);

  function changeKind(newKind) {
    setValues(getKindChanges(form.getValues(), newKind, formatter));
    form.clearErrors();
  }

  useScanResult(scan, () => {
    setValues(getScannedFormValues(scan, formValues, context));
    const scannedKind = getScannedKind(scan);
    if (kinds.includes(scannedKind)) setValues({ kind: scannedKind });
  });

  const save = useAction(
    form.handleSubmit(async ({ files, intervalMonths, ...parsedValues }) => {
      const typedValues = toRecordValues(parsedValues, vehicle.id);
      const warnings = await listRecordWarnings(account, {
        vehicle,
        original,
        values: typedValues,
      });
      const values = await confirmWarnings(warnings, typedValues, formatter);
      if (!values) return;
      const recurrence = values.kind === 'expense' && { intervalMonths };
      await saveRecord(account, { original, values, files, ...recurrence });
      account.adapters.haptics.signalSuccess();
      showToast(describeSave(values, original));
      leaveScreen();
    }),
  );

  const { kind } = formValues;
  const KindFields = FIELDS_BY_KIND[kind];
  const title = `${original ? 'Edit' : 'Add'} ${getKindLabel(formValues).toLowerCase()}`;
  const scanAction = kind !== 'odometer' && {
    icon: ScanLine,
    label: 'Scan invoice',
    onPress: () =>
      navigation.navigate('Scan', {
        target: 'invoice',
        vehicleId: vehicle.id,
        returnTo: 'RecordEditor',
      }),
  };
  // Everything that the field components need, passed as one prop.
  const editor = {
    form,
    formValues,
    setValues,
    record,
    vehicle,
    original,
    confidences: scan?.confidences ?? {},
    shouldFocus: !original && !scan,
  };

  return (
    <FormScreen
      title={scan ? 'Review' : title}
      subtitle={getVehicleName(vehicle)}
      actions={[scanAction]}
      submit={save}
    >
      {scan ? <ScanSummary scan={scan} /> : null}
      {original ? null : <RecordLimitNotice vehicle={vehicle} kind={kind} />}
      {kinds.length > 1 ? (
        <SegmentedControl
          label="Kind"
          options={kinds.map((value) => ({
            value,
            label: getKindLabel({ ...formValues, kind: value }),
          }))}
          value={kind}
          onChange={changeKind}
        />
      ) : null}
      <KindFields editor={editor} />
      <OptionalFields editor={editor} />
    </FormScreen>
  );
}
