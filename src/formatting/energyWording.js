import { RECORD_KIND_LABELS } from '../../domain/records';
import { getEnergyTypes } from '../../domain/vehicles';

const FUEL_WORDING = {
  kindLabel: RECORD_KIND_LABELS.fuel,
  groupLabel: RECORD_KIND_LABELS.fuel,
  fill: 'fill-up',
  tank: 'tank',
  fullLabel: 'Full tank',
  vendorLabel: 'Station',
};

const ELECTRICITY_WORDING = {
  kindLabel: 'Charge',
  groupLabel: 'Charging',
  fill: 'charge',
  tank: 'charge',
  fullLabel: 'Full charge',
  fullHint: 'Or up to your usual limit, such as 80%',
  vendorLabel: 'Charger',
};

export function getEnergyWording(energyType) {
  return energyType === 'electricity' ? ELECTRICITY_WORDING : FUEL_WORDING;
}

/** Returns the energy type that names a vehicle's fills before one is chosen. */
export function getMainEnergyType({ fuelType }) {
  return getEnergyTypes(fuelType)[0];
}

/** Returns the label of `kind`, in which a fill of electricity is a charge. */
export function getKindLabel({ kind, energyType }) {
  return kind === 'fuel' ? getEnergyWording(energyType).kindLabel : RECORD_KIND_LABELS[kind];
}

/** Returns, by kind, the label of all the records of that kind of the non-empty `vehicles`. */
export function getKindGroupLabels(vehicles) {
  const isElectric = vehicles.every((vehicle) => getMainEnergyType(vehicle) === 'electricity');
  const { groupLabel } = isElectric ? ELECTRICITY_WORDING : FUEL_WORDING;
  return { ...RECORD_KIND_LABELS, fuel: groupLabel, expense: 'Expenses' };
}
