import Briefcase from 'lucide-react-native/icons/briefcase';
import { useForm, useWatch } from 'react-hook-form';

import { formatCount } from '../../../domain/text';
import { getMinuteOfDay, isOvernightShift } from '../../../domain/trips/workHours';
import { AppText } from '../../components/AppText';
import { Chip, ChipGroup } from '../../components/Chip';
import { Field, FIELD_IN_ROW, FieldRow } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { setFormValues } from '../../components/form/setFormValues';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { colors } from '../../constants/theme';
import { useAccount, useFormatter } from '../../context/AccountContext';
import { showToast } from '../../feedback/toast';
import { createResolver } from '../../formatting/inputs';
import { formatWeekday, toTimeOfDayMs, WEEKDAYS_FROM_MONDAY } from '../../formatting/workHours';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useWorkHours } from '../../hooks/useTrips';
import { saveWorkHours } from '../../services/trips/workHours';
import { TimeField } from './TimeField';

const TITLE = 'Work hours';

const resolver = createResolver(({ isEnabled, weekdays }) => ({
  weekdays:
    isEnabled && weekdays.length === 0
      ? { error: 'Choose at least one day.' }
      : { value: weekdays },
}));

function ShiftFields({ form, workHours }) {
  const formatter = useFormatter();
  const { weekdays } = workHours;
  const bindMinute = (name) => ({
    value: toTimeOfDayMs(workHours[name]),
    onChange: (timeMs) => setFormValues(form, { [name]: getMinuteOfDay(timeMs) }),
    style: FIELD_IN_ROW,
  });

  function toggleWeekday(weekday) {
    const others = weekdays.filter((other) => other !== weekday);
    setFormValues(form, { weekdays: weekdays.includes(weekday) ? others : [...others, weekday] });
  }

  return (
    <>
      <Field label="Days" error={form.formState.errors.weekdays?.message}>
        <ChipGroup>
          {WEEKDAYS_FROM_MONDAY.map((weekday) => (
            <Chip
              key={weekday}
              label={formatWeekday(weekday, formatter)}
              isSelected={weekdays.includes(weekday)}
              onPress={() => toggleWeekday(weekday)}
            />
          ))}
        </ChipGroup>
      </Field>
      <FieldRow>
        <TimeField {...bindMinute('startMinute')} label="From" />
        <TimeField
          {...bindMinute('endMinute')}
          label="Until"
          hint={isOvernightShift(workHours) ? 'The next day' : undefined}
        />
      </FieldRow>
    </>
  );
}

function WorkHoursForm({ defaultValues }) {
  const account = useAccount();
  const form = useForm({ defaultValues, resolver });
  const workHours = useWatch({ control: form.control });
  const leaveScreen = useLeaveGuard(form.formState.isDirty);

  const save = useAction(
    form.handleSubmit(async (values) => {
      const tripCount = await saveWorkHours(account, values);
      showToast(
        tripCount > 0
          ? `${formatCount(tripCount, 'trip')} marked as business.`
          : 'Work hours saved.',
      );
      leaveScreen();
    }),
  );

  return (
    <FormScreen title={TITLE} submit={save}>
      <SwitchRow
        icon={Briefcase}
        title="Use my work hours"
        subtitle="Drives in these hours start as business"
        value={workHours.isEnabled}
        onChange={(isEnabled) => setFormValues(form, { isEnabled })}
      />
      {workHours.isEnabled ? <ShiftFields form={form} workHours={workHours} /> : null}
      <AppText variant="secondary" color={colors.textSecondary}>
        A journey that you have made before keeps its last category. You still confirm every trip,
        and can change it.
      </AppText>
    </FormScreen>
  );
}

export function WorkHoursScreen() {
  const query = useWorkHours();
  if (query.data) return <WorkHoursForm defaultValues={query.data} />;
  return (
    <Screen title={TITLE} leading="close">
      <QueryState query={query} />
    </Screen>
  );
}
