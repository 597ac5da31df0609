import Ban from 'lucide-react-native/icons/ban';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { NEW_VEHICLE, SKIP_VEHICLE } from '../../../domain/import/sourceVehicles';
import { ENERGY_TYPE_LABELS, ENERGY_TYPES } from '../../../domain/records';
import { getEnergyTypes, VEHICLE_LIMITS, VEHICLE_TYPE_LABELS } from '../../../domain/vehicles';
import { Card } from '../../components/Card';
import { FIELD_IN_ROW, FieldRow } from '../../components/form/Field';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { toOptions } from '../../components/OptionSheet';
import { SegmentedControl } from '../../components/SegmentedControl';
import { toVehicleOptions } from '../../components/vehicle/vehicleOptions';
import { spacing } from '../../constants/theme';
import { useVehicles } from '../../context/AccountContext';
import { LastOdometerField } from './LastOdometerField';
import { Section } from './Section';

const NEW_OPTION = { value: NEW_VEHICLE, label: 'A new vehicle', icon: Plus };
const SKIP_OPTION = { value: SKIP_VEHICLE, label: 'Don’t import', icon: Ban };

/** Returns the errors, by field, that prevent importing into `target`. */
export function findTargetErrors(target, { make, model }) {
  if (target === null) return { target: 'Choose a vehicle.' };
  if (target !== NEW_VEHICLE) return {};
  return {
    ...(make.trim() === '' && { make: 'Enter the make.' }),
    ...(model.trim() === '' && { model: 'Enter the model.' }),
  };
}

function NewVehicleFields({ values, errors, onChange }) {
  const renderNameField = (field, label) => (
    <TextField
      label={label}
      value={values[field]}
      error={errors[field]}
      maxLength={VEHICLE_LIMITS.maxNameLength}
      autoCapitalize="words"
      autoCorrect={false}
      style={FIELD_IN_ROW}
      onChangeText={(text) => onChange({ ...values, [field]: text })}
    />
  );
  return (
    <>
      <FieldRow>
        {renderNameField('make', 'Make')}
        {renderNameField('model', 'Model')}
      </FieldRow>
      <SegmentedControl
        label="Vehicle type"
        options={toOptions(VEHICLE_TYPE_LABELS)}
        value={values.type}
        onChange={(type) => onChange({ ...values, type })}
      />
    </>
  );
}

/** Chooses where one vehicle of the file goes. `values` describe it, should it be a new one. */
function VehicleTargetCard({ sourceVehicle, preview, values, showsErrors, onChangeValues }) {
  const { key, name, isExported, hasUnstatedFuel, hasOnlyTrips } = sourceVehicle;
  const writableVehicles = useVehicles().filter(({ access }) => access.canWrite);
  const target = preview.targets.get(key);
  const errors = showsErrors ? findTargetErrors(target, values) : {};

  const isNew = target === NEW_VEHICLE;
  const newCount = [...preview.targets.values()].filter((other) => other === NEW_VEHICLE).length;
  const canBeNew = isNew || newCount < preview.maxNewCount;
  const fuelType = writableVehicles.find(({ id }) => id === target)?.fuelType;
  const energyTypes = fuelType ? getEnergyTypes(fuelType) : ENERGY_TYPES;
  const asksEnergyType = hasUnstatedFuel && (isNew || Boolean(fuelType)) && energyTypes.length > 1;

  return (
    <Card style={styles.card}>
      <SelectField
        label={name ? `Import “${name}” into` : 'Import into'}
        placeholder="Choose a vehicle"
        options={[
          ...toVehicleOptions(writableVehicles),
          ...(canBeNew ? [NEW_OPTION] : []),
          SKIP_OPTION,
        ]}
        value={target}
        error={errors.target}
        hint={canBeNew || fuelType ? undefined : 'Adding another vehicle needs Premium.'}
        onChange={(value) => preview.setTarget(key, value)}
      />
      {isNew && !isExported ? (
        <NewVehicleFields values={values} errors={errors} onChange={onChangeValues} />
      ) : null}
      {asksEnergyType ? (
        <SelectField
          label="Fuel of these fill-ups"
          options={energyTypes.map((value) => ({ value, label: ENERGY_TYPE_LABELS[value] }))}
          value={preview.energyTypes.get(key)}
          onChange={(value) => preview.setEnergyType(key, value)}
        />
      ) : null}
      {hasOnlyTrips && target !== SKIP_VEHICLE ? (
        <LastOdometerField vehicleKey={key} preview={preview} />
      ) : null}
    </Card>
  );
}

export function VehicleTargets({ sourceVehicles, valuesByKey, onChangeValues, ...cardProps }) {
  if (sourceVehicles.length === 0) return null;
  return (
    <Section title={sourceVehicles.length === 1 ? 'Vehicle' : 'Vehicles'}>
      {sourceVehicles.map((sourceVehicle) => (
        <VehicleTargetCard
          key={sourceVehicle.key}
          {...cardProps}
          sourceVehicle={sourceVehicle}
          values={valuesByKey.get(sourceVehicle.key)}
          onChangeValues={(values) =>
            onChangeValues(new Map(valuesByKey).set(sourceVehicle.key, values))
          }
        />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
