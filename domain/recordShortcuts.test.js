import { RECORD_DEFAULTS } from './records.js';
import { listLatestCharges, listRepeatedExpenses } from './recordShortcuts.js';

const buildCharge = (vendor, amountMinor, currency = 'EUR') => ({
  energyType: 'electricity',
  quantity: 40,
  vendor,
  amountMinor,
  currency,
});
const buildToll = (fields) => ({
  ...RECORD_DEFAULTS,
  category: 'tolls',
  amountMinor: 460,
  currency: 'EUR',
  ...fields,
});

test('each charger has its latest price, the most used charger first', () => {
  const fills = [
    buildCharge('Motorway', 2760),
    buildCharge('Home', 1080),
    buildCharge('home', 1000),
  ];
  expect(listLatestCharges(fills, 'EUR')).toEqual([fills[1], fills[0]]);
});

test('a free charge has a price', () => {
  expect(listLatestCharges([buildCharge('Work', 0)], 'EUR')).toHaveLength(1);
});

test.each([
  ['in another currency', buildCharge('Home', 1000, 'CHF')],
  ['without an amount', buildCharge('Home', null, null)],
])('a charge %s gives no price', (_, charge) => {
  expect(listLatestCharges([charge], 'EUR')).toEqual([]);
});

test('an expense is offered once it has been entered twice', () => {
  const expenses = [buildToll({ amountMinor: 990 }), buildToll(), buildToll()];
  expect(listRepeatedExpenses(expenses)).toEqual([expenses[1]]);
});

test('the payments of a recurring expense are not offered', () => {
  const payment = buildToll({ seriesId: 'series' });
  expect(listRepeatedExpenses([payment, payment])).toEqual([]);
});
