// The French mileage scale (barème kilométrique, Code général des impôts, annexe IV, article 6 B).
// The app ships this file and the server serves it. Increment VERSION with every change: a phone
// uses the server's copy unless its own has a higher version.

const VERSION = 1;

// A row is the three formulas of a power band, in euros, for a yearly distance d:
// [rate of the first band, rate of the second, fixed part of the second, rate of the third].

const TABLE_2020 = {
  legalReference: 'arrêté du 15 février 2021',
  rows: {
    car_3: [0.456, 0.273, 915, 0.318],
    car_4: [0.523, 0.294, 1147, 0.352],
    car_5: [0.548, 0.308, 1200, 0.368],
    car_6: [0.574, 0.323, 1256, 0.386],
    car_7: [0.601, 0.34, 1301, 0.405],
    motorcycle_1: [0.341, 0.085, 768, 0.213],
    motorcycle_3: [0.404, 0.071, 999, 0.237],
    motorcycle_6: [0.523, 0.068, 1365, 0.295],
    moped: [0.272, 0.064, 416, 0.147],
  },
};

// No source confirms this table's moped row, so it is left out.
const TABLE_2021 = {
  legalReference: 'arrêté du 1er février 2022',
  rows: {
    car_3: [0.502, 0.3, 1007, 0.35],
    car_4: [0.575, 0.323, 1262, 0.387],
    car_5: [0.603, 0.339, 1320, 0.405],
    car_6: [0.631, 0.355, 1382, 0.425],
    car_7: [0.661, 0.374, 1435, 0.446],
    motorcycle_1: [0.375, 0.094, 845, 0.234],
    motorcycle_3: [0.444, 0.078, 1099, 0.261],
    motorcycle_6: [0.575, 0.075, 1502, 0.325],
  },
};

const TABLE_2022 = {
  legalReference: 'arrêté du 27 mars 2023',
  rows: {
    car_3: [0.529, 0.316, 1065, 0.37],
    car_4: [0.606, 0.34, 1330, 0.407],
    car_5: [0.636, 0.357, 1395, 0.427],
    car_6: [0.665, 0.374, 1457, 0.447],
    car_7: [0.697, 0.394, 1515, 0.47],
    motorcycle_1: [0.395, 0.099, 891, 0.248],
    motorcycle_3: [0.468, 0.082, 1158, 0.275],
    motorcycle_6: [0.606, 0.079, 1583, 0.343],
    moped: [0.315, 0.079, 711, 0.198],
  },
};

// By year of travel. A year's table is published the next spring; until then it is provisional.
const YEARS = [
  { year: 2020, table: TABLE_2020 },
  { year: 2021, table: TABLE_2021 },
  { year: 2022, table: TABLE_2022 },
  { year: 2023, table: TABLE_2022 },
  { year: 2024, table: TABLE_2022 },
  { year: 2025, table: TABLE_2022 },
  { year: 2026, table: TABLE_2022, isProvisional: true },
  { year: 2027, table: TABLE_2022, isProvisional: true },
];

const CAR_LIMITS_KM = [5000, 20_000];
const TWO_WHEELER_LIMITS_KM = [3000, 6000];
const ELECTRIC_BONUS_PERCENT = 20;

function createBands(powerBand, [firstRate, secondRate, secondFixed, thirdRate]) {
  const limitsKm = powerBand.startsWith('car_') ? CAR_LIMITS_KM : TWO_WHEELER_LIMITS_KM;
  return [
    { maxKm: limitsKm[0], rate: firstRate, fixed: 0 },
    { maxKm: limitsKm[1], rate: secondRate, fixed: secondFixed },
    { maxKm: null, rate: thirdRate, fixed: 0 },
  ];
}

/** `items` holds one TaxScale for each year and power band. */
export const TAX_SCALE_SET = {
  version: VERSION,
  items: YEARS.flatMap(({ year, table, isProvisional = false }) =>
    Object.entries(table.rows).map(([powerBand, row]) => ({
      year,
      powerBand,
      bands: createBands(powerBand, row),
      electricBonusPercent: ELECTRIC_BONUS_PERCENT,
      isProvisional,
      legalReference: table.legalReference,
    })),
  ),
};
