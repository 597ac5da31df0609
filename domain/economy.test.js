import fc from 'fast-check';

import { parseFills } from '../dev/testing/fillFixtures.js';
import { getAverageEconomy, listEconomyIntervals, summarizeEconomy } from './economy.js';

function listEconomies(fills) {
  const intervals = listEconomyIntervals(fills);
  return fills.map(({ id }) => intervals.find(({ recordId }) => recordId === id)?.economy ?? null);
}

const getAverage = (text) => getAverageEconomy(listEconomyIntervals(parseFills(text)));

test('the average is total over total, not a mean of ratios', () => {
  expect(getAverage('1000 40 F; 1100 10 F; 2000 45 F')).toBe(5.5);
});

test.each([
  ['a partial fill closes nothing', '1000 40 F; 1300 20 P; 1600 22 F', [null, null, 7]],
  ['a fill without an odometer closes nothing', '1000 40 F; ? 20 F; 1600 22 F', [null, null, 7]],
  [
    'fills before the first full one do not count',
    '900 10 P; 1000 40 F; 1500 30 F',
    [null, null, 6],
  ],
  [
    'a missed fill discards its interval',
    '1000 40 F; 1500 35 F; 2500 36 F M; 3000 30 F',
    [null, 7, null, 6],
  ],
  [
    'a missed partial fill discards its interval',
    '1000 40 F; 1800 9 P M; 2000 20 F; 2500 30 F',
    [null, null, null, 6],
  ],
  [
    'an unknown quantity discards its interval',
    '1000 40 F; 1200 ? P; 1500 20 F; 2000 30 F',
    [null, null, null, 6],
  ],
  [
    'a top-up at the same odometer joins the closed interval',
    '1000 40 F; 1500 30 F; 1500 5 F; 2000 30 F',
    [null, 7, null, 6],
  ],
  ['a lower odometer starts again', '1000 40 F; 1500 30 F; 200 30 F; 700 25 F', [null, 6, null, 5]],
])('%s', (title, text, expected) => {
  expect(listEconomies(parseFills(text))).toEqual(expected);
});

test('the average leaves out the distance and quantity of a missed fill', () => {
  expect(getAverage('1000 40 F; 1500 35 F; 2500 36 F M; 3000 30 F')).toBe(6.5);
});

test('fills of one day are ordered by odometer, not by entry', () => {
  const [first, second, third] = parseFills('1000 40 F; 1900 28 F; 1500 30 F');
  expect(listEconomies([first, second, { ...third, date: second.date }])).toEqual([null, 7, 6]);
});

test('each energy type has its own economy', () => {
  const fills = [
    ...parseFills('1000 30 F; 2000 20 F'),
    ...parseFills('1100 9 F; 1150 8 F', 'electricity'),
  ];
  expect(summarizeEconomy(listEconomyIntervals(fills))).toMatchObject([
    { energyType: 'petrol', average: 2 },
    { energyType: 'electricity', average: 16 },
  ]);
});

const anyFills = fc
  .array(
    fc.record({
      date: fc.constantFrom('2026-06-01', '2026-06-02', '2026-06-03'),
      odometer: fc.option(fc.constantFrom(0, 100, 200, 300)),
      quantity: fc.option(fc.nat(50)),
      fullTank: fc.boolean(),
      missedFill: fc.constantFrom(false, false, false, true),
    }),
  )
  .map((fills) =>
    fills.map((fill, index) => ({ ...fill, id: `${index}`, kind: 'fuel', energyType: 'petrol' })),
  );

test('every economy is positive and finite', () => {
  fc.assert(
    fc.property(anyFills, (fills) =>
      listEconomyIntervals(fills).every(({ economy }) => economy > 0 && Number.isFinite(economy)),
    ),
  );
});

test('the order of entry does not change the intervals', () => {
  fc.assert(
    fc.property(anyFills, (fills) => {
      expect(listEconomyIntervals([...fills].reverse())).toEqual(listEconomyIntervals(fills));
    }),
  );
});
