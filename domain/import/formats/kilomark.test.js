import { inspectContent } from '../../../dev/testing/importFixtures';
import { toLocalDate } from '../../dates.js';

async function readRecordedAt(date, cell) {
  const { records } = await inspectContent(
    `date,kind,odometer_km,energy_type,recorded_at\n${date},odometer,50000,,${cell}`,
  );
  return records[0].recordedAt;
}

test.each([
  '2026-01-05T10:00:00.000Z',
  '2026-01-05 10:00:00Z',
  '2026-01-05T15:30:00.000+05:30',
  '2026-01-05T05:00:00-0500',
])('reads the time %s', async (cell) => {
  expect(await readRecordedAt('2026-01-05', cell)).toBe('2026-01-05T10:00:00.000Z');
});

test('the time of a reading follows a date that was corrected in the file', async () => {
  const recordedAt = await readRecordedAt('2026-03-05', '2026-01-05T10:00:00.000Z');
  expect(toLocalDate(recordedAt)).toBe('2026-03-05');
});
