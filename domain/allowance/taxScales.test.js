import { listPowerBands } from './powerBands.js';
import { TAX_SCALE_SET } from './taxScales.js';

const { items: scales } = TAX_SCALE_SET;
const listYears = (items) => [...new Set(items.map(({ year }) => year))];

// Rates are published to this precision, so a mistyped value shows as a larger step at a limit.
const RATE_PRECISION = 0.001;

test('adjacent formulas meet at their limit, except in the moped row published for 2020', () => {
  const hasStep = ({ bands }) =>
    bands.slice(1).some((next, index) => {
      const { maxKm, rate, fixed } = bands[index];
      return Math.abs(maxKm * (next.rate - rate) + next.fixed - fixed) > maxKm * RATE_PRECISION;
    });
  expect(scales.filter(hasStep)).toMatchObject([{ year: 2020, powerBand: 'moped' }]);
});

test('every year has every power band, except the unconfirmed moped row of 2021', () => {
  const powerBands = [...listPowerBands('car'), ...listPowerBands('motorcycle')];
  const missingScales = listYears(scales).flatMap((year) =>
    powerBands
      .filter(({ id }) => !scales.some((scale) => scale.year === year && scale.powerBand === id))
      .map(({ id }) => [year, id]),
  );
  expect(missingScales).toEqual([[2021, 'moped']]);
});

test('only the years without a published table are provisional', () => {
  expect(listYears(scales.filter(({ isProvisional }) => isProvisional))).toEqual([2026, 2027]);
});
