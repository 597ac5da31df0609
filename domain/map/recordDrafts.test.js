import { createChargeDraft, createFillUpDraft } from './recordDrafts.js';

const TODAY = '2027-01-10T08:00:00.000Z';
const STATION = {
  name: 'Relais Nord',
  currency: 'EUR',
  prices: { e10: 1.75, sp98: 1.85, diesel: 1.65, lpg: 0.9 },
  pricesUpdatedAt: { e10: TODAY, sp98: TODAY, diesel: TODAY, lpg: '2026-08-01T08:00:00.000Z' },
};

const createDraft = (fuelType, fuel) =>
  createFillUpDraft(STATION, { fuelType }, { fuel, nowMs: Date.parse(TODAY) });

test.each([
  ['the filtered fuel', 'petrol', 'sp98', 'petrol', 1.85],
  ['the usual fuel without a filter', 'petrol', null, 'petrol', 1.75],
  ['the usual fuel when the filtered one is unsuitable', 'diesel', 'e10', 'diesel', 1.65],
  ['the second fuel of an LPG vehicle', 'lpg', 'e10', 'petrol', 1.75],
  ['no outdated price', 'lpg', 'lpg', 'lpg', undefined],
  ['no price for CNG', 'cng', null, 'cng', undefined],
])('a fill-up takes %s', (_, fuelType, fuel, energyType, unitPrice) => {
  expect(createDraft(fuelType, fuel)).toEqual({
    kind: 'fuel',
    vendor: 'Relais Nord',
    currency: 'EUR',
    energyType,
    unitPrice,
  });
});

test('an electric vehicle has no fill-up', () => {
  expect(createDraft('electric', 'e10')).toBeNull();
});

test('a diesel vehicle has no charge', () => {
  expect(createChargeDraft({ name: 'Parking' }, { fuelType: 'diesel' })).toBeNull();
});
