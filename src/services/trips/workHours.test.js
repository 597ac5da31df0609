import {
  createRecordingDevice,
  recordConfirmedTrip,
  recordTrip,
} from '../../../dev/testing/tripFixtures';
import { DEFAULT_WORK_HOURS } from '../../../domain/trips/workHours';
import { getTrip } from './tripQueries';
import { saveWorkHours } from './workHours';

// The device starts on a Monday at 08:00.
const WEEKDAY_HOURS = { ...DEFAULT_WORK_HOURS, isEnabled: true };

let device;

beforeEach(async () => {
  device = await createRecordingDevice();
});

test.each([
  [[1], 'business'],
  [[2], 'personal'],
])('with work on the weekdays %j, a new journey on Monday is %s', async (weekdays, category) => {
  await saveWorkHours(device.account, { ...WEEKDAY_HOURS, weekdays });
  expect(await recordTrip(device)).toMatchObject({ status: 'pending', category });
});

test('a repeated personal journey stays personal in work hours', async () => {
  await recordConfirmedTrip(device, device.vehicle);
  await saveWorkHours(device.account, WEEKDAY_HOURS);
  expect((await recordTrip(device)).category).toBe('personal');
});

test('saving work hours applies them to a pending trip', async () => {
  const { id } = await recordTrip(device);
  expect(await saveWorkHours(device.account, WEEKDAY_HOURS)).toBe(1);
  expect((await getTrip(device.account, id)).category).toBe('business');
});

test('saving work hours leaves a pending repeated journey as it is', async () => {
  await recordConfirmedTrip(device, device.vehicle);
  await recordTrip(device);
  expect(await saveWorkHours(device.account, WEEKDAY_HOURS)).toBe(0);
});
