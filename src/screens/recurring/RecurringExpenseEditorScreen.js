import CircleStop from 'lucide-react-native/icons/circle-stop';
import Info from 'lucide-react-native/icons/info';
import { useForm, useWatch } from 'react-hook-form';

import { addDays } from '../../../domain/dates';
import { RECORD_LIMITS } from '../../../domain/records';
import { getVehicleName } from '../../../domain/vehicles';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DateField } from '../../components/form/DateField';
import { FIELD_IN_ROW, FieldRow } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { SelectField } from '../../components/form/SelectField';
import { setFormValues } from '../../components/form/setFormValues';
import { CategoryField } from '../../components/record/CategoryField';
import { RECURRENCE_OPTIONS } from '../../components/record/recurrenceOptions';
import { useAccount, useFormatter, useToday, useVehicle } from '../../context/AccountContext';
import { askConfirmation } from '../../feedback/confirmation';
import { showToast } from '../../feedback/toast';
import {
  createResolver,
  formatAmountInput,
  parseAmountInput,
  requireValue,
} from '../../formatting/inputs';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { stopSeries, updateSeries } from '../../services/recurringExpenses';

export function RecurringExpenseEditorScreen({ route }) {
  const { series } = route.params;
  const { currency } = series;
  const account = useAccount();
  const vehicle = useVehicle(series.vehicleId);
  const formatter = useFormatter();
  const today = useToday();
  const form = useForm({
    defaultValues: {
      amountMinor: formatAmountInput(series.amountMinor, currency, formatter),
      nextDate: series.nextDate,
      intervalMonths: series.intervalMonths,
      category: series.category,
      title: series.title,
      vendor: series.vendor,
    },
    resolver: createResolver(({ amountMinor, title, vendor }) => ({
      amountMinor: requireValue(parseAmountInput(amountMinor, currency), 'Enter the amount.'),
      title: { value: title.trim() },
      vendor: { value: vendor.trim() },
    })),
  });
  const formValues = useWatch({ control: form.control });
  const leaveScreen = useLeaveGuard(form.formState.isDirty);
  const bindValue = (name) => ({
    value: formValues[name],
    onChange: (value) => setFormValues(form, { [name]: value }),
  });

  function finish(message) {
    account.adapters.haptics.signalSuccess();
    showToast(message);
    leaveScreen();
  }

  const save = useAction(
    form.handleSubmit(async (values) => {
      await updateSeries(account, series, values);
      finish('Recurring expense saved.');
    }),
  );

  const stop = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: 'Stop this expense?',
      message: 'No more payments are added. Those already in History stay.',
      confirmLabel: 'Stop',
    });
    if (!isConfirmed) return;
    await stopSeries(account, series.id);
    finish('Recurring expense stopped.');
  });

  return (
    <FormScreen
      title="Edit recurring expense"
      subtitle={vehicle && getVehicleName(vehicle)}
      submit={save}
    >
      <Banner icon={Info}>Changes apply from the next payment on.</Banner>
      <FieldRow>
        <FormTextField
          form={form}
          name="amountMinor"
          label="Amount"
          unit={formatter.getCurrencySymbol(currency)}
          inputMode="decimal"
          style={FIELD_IN_ROW}
        />
        <DateField
          {...bindValue('nextDate')}
          label="Next payment"
          minDate={addDays(today, 1)}
          style={FIELD_IN_ROW}
        />
      </FieldRow>
      <SelectField {...bindValue('intervalMonths')} label="Repeats" options={RECURRENCE_OPTIONS} />
      <CategoryField {...bindValue('category')} />
      <FormTextField
        form={form}
        name="title"
        nextName="vendor"
        label="Description"
        placeholder="Optional"
        maxLength={RECORD_LIMITS.maxTitleLength}
      />
      <FormTextField
        form={form}
        name="vendor"
        label="Paid to"
        placeholder="Optional"
        maxLength={RECORD_LIMITS.maxVendorLength}
      />
      <Button variant="text" icon={CircleStop} label="Stop repeating" onPress={stop.run} />
    </FormScreen>
  );
}
