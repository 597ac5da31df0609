import fc from 'fast-check';

import { addDays } from '../dates.js';
import { createBarAxis, createLineAxis, stackValues } from './axis.js';
import { chooseBucketUnit, closeRange, listBuckets } from './buckets.js';
import { splitTripDistance } from './tripDistances.js';

describe('buckets', () => {
  test('the first and last month are clipped to the range', () => {
    expect(listBuckets({ startDate: '2024-01-20', endDate: '2024-03-05' }, 'month')).toEqual([
      { key: '2024-01', startDate: '2024-01-20', endDate: '2024-01-31' },
      { key: '2024-02', startDate: '2024-02-01', endDate: '2024-02-29' },
      { key: '2024-03', startDate: '2024-03-01', endDate: '2024-03-05' },
    ]);
  });

  test.each([
    ['2026-12-31', 'month'],
    ['2027-01-01', 'year'],
  ])('a range from January 2024 to %s is split by %s', (endDate, unit) => {
    expect(chooseBucketUnit({ startDate: '2024-01-31', endDate })).toBe(unit);
  });

  test('buckets cover the range without a gap or an overlap', () => {
    fc.assert(
      fc.property(fc.nat(2000), fc.nat(2000), (startOffset, dayCount) => {
        const startDate = addDays('2020-01-01', startOffset);
        const range = { startDate, endDate: addDays(startDate, dayCount) };
        const buckets = listBuckets(range, chooseBucketUnit(range));
        const expectedStartDates = [
          startDate,
          ...buckets.map(({ endDate }) => addDays(endDate, 1)),
        ];
        expect([...buckets.map((bucket) => bucket.startDate), addDays(range.endDate, 1)]).toEqual(
          expectedStartDates,
        );
      }),
    );
  });

  test('an open start never comes after a given end', () => {
    const logbookRange = { startDate: '2025-01-01', endDate: '2026-01-01' };
    expect(closeRange({ startDate: null, endDate: '2020-05-05' }, logbookRange)).toEqual({
      startDate: '2020-05-05',
      endDate: '2020-05-05',
    });
  });
});

describe('axes', () => {
  const valuesArbitrary = fc.array(
    fc.integer({ min: -1e9, max: 1e9 }).map((value) => value / 1000),
    { minLength: 1, maxLength: 5 },
  );

  test('a bar axis has round ticks from zero', () => {
    expect(createBarAxis([180, 412]).ticks).toEqual([0, 200, 400, 600]);
  });

  test('a bar axis of empty columns still has a height', () => {
    expect(createBarAxis([0, 0]).ticks).toEqual([0, 1]);
  });

  test('a line axis does not magnify a small difference', () => {
    const { ticks } = createLineAxis([5.9, 5.91]);
    expect(ticks.at(-1) - ticks[0]).toBeGreaterThan(0.8);
  });

  test.each([createBarAxis, createLineAxis])(
    '%p covers any values with 2 to 5 distinct labels',
    (createAxis) => {
      fc.assert(
        fc.property(valuesArbitrary, (values) => {
          const { ticks, decimalCount } = createAxis(values);
          expect(ticks[0]).toBeLessThanOrEqual(Math.min(...values) + 1e-6);
          expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(...values) - 1e-6);
          expect([2, 3, 4, 5]).toContain(ticks.length);
          expect(new Set(ticks.map((tick) => tick.toFixed(decimalCount))).size).toBe(ticks.length);
        }),
      );
    },
  );

  test('a refund stacks below zero', () => {
    expect(stackValues([30, -10, 5])).toEqual([
      { from: 0, to: 30 },
      { from: 0, to: -10 },
      { from: 30, to: 35 },
    ]);
  });
});

describe('splitTripDistance', () => {
  const trip = {
    vehicleId: 'a',
    startAt: '2026-06-01T08:00:00.000Z',
    endAt: '2026-06-01T09:00:00.000Z',
    distanceKm: 40,
    category: 'business',
  };

  test('a drive that two members recorded counts once, as business', () => {
    expect(splitTripDistance([trip, { ...trip, category: 'personal' }])).toEqual({
      business: 40,
      personal: 0,
    });
  });

  test('simultaneous trips of two vehicles both count', () => {
    const otherTrip = { ...trip, vehicleId: 'b', category: 'personal' };
    expect(splitTripDistance([trip, otherTrip])).toEqual({ business: 40, personal: 40 });
  });
});
