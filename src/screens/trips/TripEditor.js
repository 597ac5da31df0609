import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { RECORD_LIMITS } from '../../../domain/records';
import { listQuickVehicles } from '../../../domain/trips/suggestions';
import { TRIP_LIMITS } from '../../../domain/trips/trips';
import { Banner } from '../../components/Banner';
import { DateField } from '../../components/form/DateField';
import { FIELD_IN_ROW, FieldRow } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { SelectField } from '../../components/form/SelectField';
import { setFormValues } from '../../components/form/setFormValues';
import { SegmentedControl } from '../../components/SegmentedControl';
import { toVehicleOptions } from '../../components/vehicle/vehicleOptions';
import { useAccount, useFormatter, useToday, useVehicles } from '../../context/AccountContext';
import { describeError } from '../../feedback/errorMessages';
import { showToast } from '../../feedback/toast';
import { createResolver } from '../../formatting/inputs';
import {
  createTripCopyFormValues,
  createTripFormValues,
  parseTripFields,
  resolveTripTimes,
  toTripChanges,
} from '../../formatting/tripForm';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { saveTrip } from '../../services/trips/tripEdits';
import { isTripLocked } from '../../services/trips/tripQueries';
import { CATEGORY_OPTIONS } from './CategoryControl';
import { PurposeField } from './PurposeField';
import { TimeField } from './TimeField';
import { TRIP_ERROR_MESSAGES } from './tripMessages';

function useTripForm({ trip, copiedTrip, defaultCategory, writableVehicles }) {
  const account = useAccount();
  const formatter = useFormatter();
  const getContext = () => ({ formatter, nowMs: account.adapters.clock.now() });
  const [defaultValues] = useState(() => {
    const [defaultVehicle] = listQuickVehicles(writableVehicles, (trip ?? copiedTrip)?.vehicleId);
    const context = {
      ...getContext(),
      defaultCategory,
      defaultVehicleId: defaultVehicle?.id ?? null,
    };
    return copiedTrip
      ? createTripCopyFormValues(copiedTrip, context)
      : createTripFormValues(trip, context);
  });
  // A pending trip's vehicle is only a suggestion, so saving it always counts as a change.
  const storedValues = trip && {
    ...defaultValues,
    ...(trip.status === 'pending' && { vehicleId: null }),
  };

  const form = useForm({
    defaultValues,
    resolver: createResolver((formValues) =>
      parseTripFields(formValues, storedValues, getContext()),
    ),
  });
  const leaveScreen = useLeaveGuard(form.formState.isDirty);

  async function saveValues(values) {
    await saveTrip(account, trip?.id ?? null, toTripChanges(values, storedValues));
    account.adapters.haptics.signalSuccess();
    showToast('Trip saved.');
    leaveScreen();
  }

  function showError(error) {
    const message = describeError(error, TRIP_ERROR_MESSAGES);
    if (error.code === 'trip_overlap') form.setError('endTime', { message });
    // The keyboard can cover the time fields.
    showToast(message, { isError: true });
  }

  return { form, save: useAction(form.handleSubmit(saveValues), { onError: showError }) };
}

function TimeFields({ form, formValues, bindValue }) {
  return (
    <>
      <DateField
        {...bindValue('date')}
        label="Date"
        minDate={RECORD_LIMITS.minDate}
        maxDate={useToday()}
      />
      <FieldRow>
        <TimeField {...bindValue('startTime')} label="Left at" style={FIELD_IN_ROW} />
        <TimeField
          {...bindValue('endTime')}
          label="Arrived at"
          hint={resolveTripTimes(formValues).isOvernight ? 'The next day' : undefined}
          error={form.formState.errors.endTime?.message}
          style={FIELD_IN_ROW}
        />
      </FieldRow>
    </>
  );
}

/** Edits `trip`, or adds one by hand when it is null, starting from `copiedTrip` if given. */
export function TripEditor(props) {
  const { trip, copiedTrip, writableVehicles } = props;
  const formatter = useFormatter();
  const vehicles = useVehicles();
  const { form, save } = useTripForm(props);
  const formValues = useWatch({ control: form.control });
  const bindValue = (name) => ({
    value: formValues[name],
    onChange: (value) => setFormValues(form, { [name]: value }),
  });
  const isLocked = trip !== null && isTripLocked(trip, vehicles);
  const willConfirm = trip?.status === 'pending' && formValues.vehicleId !== null;

  return (
    <FormScreen
      title={trip ? 'Edit trip' : 'Add a trip'}
      submit={save}
      submitLabel={willConfirm ? 'Save and confirm' : 'Save'}
    >
      <SegmentedControl {...bindValue('category')} label="Category" options={CATEGORY_OPTIONS} />
      {isLocked ? (
        <Banner icon={Lock} tone="neutral">
          {`You can no longer change ${trip.vehicleName ?? 'this vehicle'}, so this trip’s distance is fixed.`}
        </Banner>
      ) : (
        <>
          <FormTextField
            form={form}
            name="distanceKm"
            label="Distance"
            unit={formatter.distanceSymbol}
            inputMode="decimal"
            autoFocus={!trip && !copiedTrip}
          />
          {writableVehicles.length > 0 ? (
            <SelectField
              {...bindValue('vehicleId')}
              label="Vehicle"
              options={toVehicleOptions(writableVehicles)}
            />
          ) : null}
          {trip?.route ? null : (
            <TimeFields form={form} formValues={formValues} bindValue={bindValue} />
          )}
        </>
      )}
      <PurposeField form={form} formValues={formValues} />
      <FormTextField
        form={form}
        maxLength={TRIP_LIMITS.maxTextLength}
        name="destination"
        label="Destination"
        placeholder={trip?.endLocation?.name ?? 'Optional'}
        hint="Purpose and destination stay on this phone, and appear in your exports."
      />
    </FormScreen>
  );
}
