import fc from 'fast-check';

import { addDays } from '../dates.js';
import { listPossibleDateOrders, parseDateCell } from './dateCells.js';

test.each([
  '2025-08-05',
  '2025/8/5',
  '2025-08-05T23:30:00-04:00',
  '2025-08-05 07:05',
  '2025. 08. 05.',
  '2025年8月5日',
  '20250805',
  '２０２５／８／５',
  '05/08/2025',
  '5.8.25',
  '5/8/2025 7:05:00 PM',
  '5-Aug-25',
  'August 5th, 2025',
  'mardi 5 août 2025',
  '45874',
])('reads %s', (cell) => {
  expect(parseDateCell(cell, 'dmy')).toBe('2025-08-05');
});

test.each(['', 'soon', '31/04/2025', '5/8', '5/8/202', 'August 2025'])('rejects %j', (cell) => {
  expect(parseDateCell(cell, 'dmy')).toBeNull();
});

test('leaves the order open when every date reads both ways', () => {
  expect(listPossibleDateOrders(['5/8/2025', '6/9/2025'])).toEqual(['dmy', 'mdy']);
});

test('settles the order when both ways give the same dates', () => {
  expect(listPossibleDateOrders(['5/5/2025', '2025-06-09'])).toHaveLength(1);
});

test('the order in which a file was written is always among the possible ones', () => {
  const dates = fc.array(fc.nat(20_000).map((dayCount) => addDays('1990-01-01', dayCount)));
  fc.assert(
    fc.property(dates, fc.constantFrom('dmy', 'mdy'), (expectedDates, order) => {
      const template = order === 'dmy' ? '$3/$2/$1' : '$2/$3/$1';
      const cells = expectedDates.map((date) => date.replace(/(\d+)-(\d+)-(\d+)/, template));
      const readings = listPossibleDateOrders(cells).map((possibleOrder) =>
        cells.map((cell) => parseDateCell(cell, possibleOrder)),
      );
      expect(readings).toContainEqual(expectedDates);
    }),
  );
});
