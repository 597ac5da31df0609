import fc from 'fast-check';
import { DAY_MS, toIsoTime } from '../dates.js';
import { createServiceHistory, listSampleInstants } from './history.js';

const getInstant = (dayIndex) => toIsoTime(Date.UTC(2025, 0, 1, 12) + dayIndex * DAY_MS);
const buildReading = (dayIndex, odometer) => ({ odometer, recordedAt: getInstant(dayIndex) });
const buildRecord = (dayIndex) => ({
  ...buildReading(dayIndex, null),
  reminderIds: [],
  partIds: ['wipers'],
});

test('a service without an odometer gets one between its neighbouring readings', () => {
  const sources = { serviceRecords: [buildRecord(3)], reading: buildReading(10, 2000), trips: [] };
  const { services } = createServiceHistory(sources, [buildReading(0, 1000)]);
  expect(services).toMatchObject([{ odometer: 1300, isOdometerEstimated: true }]);
});

test('only the latest service of a part is sampled', () => {
  const serviceRecords = [buildRecord(1), buildRecord(3), buildRecord(2)];
  const instants = listSampleInstants({ serviceRecords, reading: buildReading(100, 0), trips: [] });
  expect(instants).toEqual([getInstant(10), getInstant(3)]);
});

test('the sampled readings give the same history as all of them', () => {
  const stepsArbitrary = fc.array(fc.tuple(fc.integer({ min: 1, max: 60 }), fc.nat(3000)), {
    minLength: 1,
  });
  fc.assert(
    fc.property(stepsArbitrary, fc.nat(400), (steps, serviceDayIndex) => {
      let [dayIndex, odometer] = [0, 0];
      const readings = steps.map(([dayCount, distanceKm]) =>
        buildReading((dayIndex += dayCount), (odometer += distanceKm)),
      );
      const serviceRecords = [buildRecord(serviceDayIndex)];
      const sources = { serviceRecords, reading: readings.at(-1), trips: [] };
      const sampledReadings = listSampleInstants(sources).flatMap((instant) => [
        ...readings.filter(({ recordedAt }) => recordedAt <= instant).slice(-1),
        ...readings.filter(({ recordedAt }) => recordedAt > instant).slice(0, 1),
      ]);
      expect(createServiceHistory(sources, sampledReadings)).toEqual(
        createServiceHistory(sources, readings),
      );
    }),
  );
});
