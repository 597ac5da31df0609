/** The rows of the scale. A band with a `minPower` takes fiscal powers from that value up. */
const CAR_BANDS = [
  { id: 'car_3', minPower: 1, label: '3 CV or less', frenchLabel: '3 CV et moins' },
  { id: 'car_4', minPower: 4, label: '4 CV', frenchLabel: '4 CV' },
  { id: 'car_5', minPower: 5, label: '5 CV', frenchLabel: '5 CV' },
  { id: 'car_6', minPower: 6, label: '6 CV', frenchLabel: '6 CV' },
  { id: 'car_7', minPower: 7, label: '7 CV or more', frenchLabel: '7 CV et plus' },
];

const TWO_WHEELER_BANDS = [
  { id: 'moped', label: 'Moped, up to 50 cm³', frenchLabel: 'Cyclomoteur' },
  { id: 'motorcycle_1', minPower: 1, label: '1 or 2 CV', frenchLabel: '1 ou 2 CV' },
  { id: 'motorcycle_3', minPower: 3, label: '3 to 5 CV', frenchLabel: '3, 4 ou 5 CV' },
  { id: 'motorcycle_6', minPower: 6, label: 'Over 5 CV', frenchLabel: 'Plus de 5 CV' },
];

/** The scale has no table for vans, which use that of cars. */
export function listPowerBands(vehicleType) {
  return vehicleType === 'motorcycle' ? TWO_WHEELER_BANDS : CAR_BANDS;
}

/** Returns null when the vehicle has no `fiscalPower`: a guess would give a wrong amount. */
export function findDefaultPowerBand({ type, fiscalPower }) {
  const matchingBands = listPowerBands(type).filter(({ minPower }) => fiscalPower >= minPower);
  return matchingBands.at(-1) ?? null;
}
