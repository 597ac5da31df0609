import { useWatch } from 'react-hook-form';

import { FUEL_TYPE_LABELS, VEHICLE_LIMITS, VEHICLE_TYPE_LABELS } from '../../../domain/vehicles';
import { FIELD_IN_ROW, FieldRow } from '../../components/form/Field';
import { FormTextField } from '../../components/form/FormTextField';
import { PickerField } from '../../components/form/PickerField';
import { setFormValues } from '../../components/form/setFormValues';
import { toOptions } from '../../components/OptionSheet';
import { useFormatter } from '../../context/AccountContext';

const { maxNameLength, maxPlateLength } = VEHICLE_LIMITS;
const NAME_INPUT = { maxLength: maxNameLength, autoCapitalize: 'words', autoCorrect: false };
const CODE_INPUT = { autoCapitalize: 'characters', autoCorrect: false };

/** After a scan, `confidences` and `hints` hold the confidence and hint of its fields, by name. */
export function VehicleFields({ form, isNew, confidences, hints }) {
  const { distanceSymbol } = useFormatter();
  const [type, fuelType] = useWatch({ control: form.control, name: ['type', 'fuelType'] });
  const bindField = (name, nextName) => ({
    form,
    name,
    nextName,
    confidence: confidences?.[name],
    hint: hints?.[name],
  });

  return (
    <>
      <FieldRow>
        <PickerField
          label="Type"
          options={toOptions(VEHICLE_TYPE_LABELS)}
          value={type}
          onChange={(value) => setFormValues(form, { type: value })}
          style={FIELD_IN_ROW}
        />
        <PickerField
          label="Fuel"
          options={toOptions(FUEL_TYPE_LABELS)}
          value={fuelType}
          confidence={confidences?.fuelType}
          hint={hints?.fuelType}
          onChange={(value) => setFormValues(form, { fuelType: value })}
          style={FIELD_IN_ROW}
        />
      </FieldRow>
      <FieldRow>
        <FormTextField
          {...bindField('make', 'model')}
          {...NAME_INPUT}
          label="Make"
          style={FIELD_IN_ROW}
        />
        <FormTextField
          {...bindField('model', 'initialOdometer')}
          {...NAME_INPUT}
          label="Model"
          style={FIELD_IN_ROW}
        />
      </FieldRow>
      <FormTextField
        {...bindField('initialOdometer', 'plate')}
        label={isNew ? 'Odometer' : 'First odometer reading'}
        hint={isNew ? 'What it shows today.' : 'To record a later reading, add a Mileage record.'}
        unit={distanceSymbol}
        inputMode="numeric"
      />
      <FieldRow>
        <FormTextField
          {...bindField('plate', 'year')}
          {...CODE_INPUT}
          label="Plate"
          placeholder="Optional"
          maxLength={maxPlateLength}
          style={FIELD_IN_ROW}
        />
        <FormTextField
          {...bindField('year', 'vin')}
          label="Year"
          placeholder="Optional"
          inputMode="numeric"
          maxLength={4}
          style={FIELD_IN_ROW}
        />
      </FieldRow>
      <FormTextField
        {...bindField('vin', 'fiscalPower')}
        {...CODE_INPUT}
        label="VIN"
        placeholder="Optional"
        hint={hints?.vin ?? '17 characters; field E of the registration.'}
      />
      <FormTextField
        {...bindField('fiscalPower')}
        label="Fiscal power"
        placeholder="Optional"
        hint={
          hints?.fiscalPower ??
          'Field P.6 of a French registration. It sets your mileage allowance.'
        }
        unit="CV"
        inputMode="numeric"
      />
    </>
  );
}
