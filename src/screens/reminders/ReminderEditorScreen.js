import Info from 'lucide-react-native/icons/info';
import { useForm } from 'react-hook-form';

import { REMINDER_DEFAULTS } from '../../../domain/reminders/schedule';
import { getVehicleName } from '../../../domain/vehicles';
import { Banner } from '../../components/Banner';
import { FormScreen } from '../../components/form/FormScreen';
import { MissingScreen } from '../../components/MissingScreen';
import { useAccount, useToday, useUser, useVehicle } from '../../context/AccountContext';
import { showToast } from '../../feedback/toast';
import { createResolver } from '../../formatting/inputs';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { requestNotificationPermission } from '../../services/reminders/lifecycle';
import { saveReminder } from '../../services/reminders/reminders';
import { ReminderFields } from './ReminderFields';
import { createReminderFormValues, parseReminderFields, toReminderValues } from './reminderForm';

/** Params: `vehicleId`, then `original`, the derived reminder to edit, or an optional `draft`. */
export function ReminderEditorScreen({ route }) {
  const { vehicleId, original, draft } = route.params;
  const account = useAccount();
  const vehicle = useVehicle(vehicleId);
  const today = useToday();
  const { units } = useUser();
  const initial = original ?? { ...REMINDER_DEFAULTS, title: '', ...draft };
  const form = useForm({
    defaultValues: createReminderFormValues(initial, units),
    resolver: createResolver((formValues) => parseReminderFields(formValues, { initial, units })),
  });
  const leaveScreen = useLeaveGuard(form.formState.isDirty);

  const save = useAction(
    form.handleSubmit(async (parsedValues) => {
      const start = { date: today, odometer: vehicle.odometer };
      await saveReminder(account, vehicle, {
        original,
        values: toReminderValues(parsedValues, start),
      });
      account.adapters.haptics.signalSuccess();
      showToast('Reminder saved.');
      leaveScreen();
      await requestNotificationPermission(account);
    }),
  );

  if (!vehicle) return <MissingScreen subject="vehicle" />;
  return (
    <FormScreen
      title={original ? 'Edit reminder' : 'Add reminder'}
      subtitle={getVehicleName(vehicle)}
      submit={save}
    >
      {draft ? (
        <Banner icon={Info}>
          These are typical values. Check them against your handbook or papers.
        </Banner>
      ) : null}
      <ReminderFields
        form={form}
        vehicle={vehicle}
        initial={initial}
        shouldFocus={!original && !draft}
      />
    </FormScreen>
  );
}
