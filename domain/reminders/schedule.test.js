import fc from 'fast-check';
import { buildReminder, buildService } from '../../dev/testing/reminderFixtures.js';
import { addDays } from '../dates.js';
import { deriveSchedule, getReminderChanges } from './schedule.js';

const oilChange = buildReminder({
  dueDate: '2026-05-01',
  dueOdometer: 60_000,
  intervalMonths: 12,
  intervalKm: 15_000,
});
const insurance = buildReminder({ dueDate: '2026-12-31', intervalMonths: 12, hasFixedDate: true });

describe('deriveSchedule', () => {
  test('counts the next due values from the service', () => {
    expect(deriveSchedule(oilChange, [buildService()])).toMatchObject({
      dueDate: '2027-04-10',
      dueOdometer: 76_200,
      isDone: false,
    });
  });

  test('keeps the date of a deadline that was paid early', () => {
    const { dueDate } = deriveSchedule(insurance, [buildService({ date: '2026-12-10' })]);
    expect(dueDate).toBe('2027-12-31');
  });

  test('moves a deadline that was missed for years past the payment', () => {
    const { dueDate } = deriveSchedule(insurance, [buildService({ date: '2029-01-05' })]);
    expect(dueDate).toBe('2029-12-31');
  });

  test('keeps the anchor day of a monthly deadline across February', () => {
    const reminder = buildReminder({
      dueDate: '2027-01-31',
      intervalMonths: 1,
      hasFixedDate: true,
      unrecordedCompletions: [{ date: '2027-01-30', odometer: 100 }],
    });
    const { dueDate } = deriveSchedule(reminder, [buildService({ date: '2027-02-27' })]);
    expect(dueDate).toBe('2027-03-31');
  });

  test('follows a corrected service', () => {
    const reminder = buildReminder({ dueOdometer: 50_000, intervalKm: 10_000 });
    const { dueOdometer } = deriveSchedule(reminder, [buildService({ odometer: 45_000 })]);
    expect(dueOdometer).toBe(55_000);
  });

  test("ignores another reminder's services", () => {
    expect(deriveSchedule(oilChange, [buildService({ reminderIds: ['other'] })])).toMatchObject({
      dueDate: '2026-05-01',
      dueOdometer: 60_000,
    });
  });

  test('ends a reminder that has no interval', () => {
    const reminder = buildReminder({ dueDate: '2026-05-01' });
    expect(deriveSchedule(reminder, [buildService()]).isDone).toBe(true);
  });

  test('drops the due value that has no interval', () => {
    const { dueDate } = deriveSchedule({ ...oilChange, intervalMonths: null }, [buildService()]);
    expect(dueDate).toBeNull();
  });

  const servicesArbitrary = fc
    .array(fc.tuple(fc.nat(3000), fc.nat(300_000)), { minLength: 1, maxLength: 8 })
    .map((pairs) =>
      pairs.map(([dayCount, odometer], index) =>
        buildService({ id: `service-${index}`, date: addDays('2024-01-01', dayCount), odometer }),
      ),
    );

  test('is due after every service, in whichever order they arrive', () => {
    fc.assert(
      fc.property(servicesArbitrary, fc.boolean(), (services, hasFixedDate) => {
        const reminder = { ...oilChange, hasFixedDate };
        const { dueDate, dueOdometer } = deriveSchedule(reminder, services);
        expect(services.filter(({ date }) => date >= dueDate)).toEqual([]);
        expect(deriveSchedule(reminder, [...services].reverse())).toMatchObject({
          dueDate,
          dueOdometer,
        });
      }),
    );
  });
});

describe('getReminderChanges', () => {
  const services = [buildService()];
  const saveValues = (values) => ({
    ...oilChange,
    ...getReminderChanges(oilChange, services, values),
  });

  test('a renamed reminder still reverts when its service is deleted', () => {
    expect(deriveSchedule(saveValues({ title: 'Oil' }), []).dueOdometer).toBe(60_000);
  });

  test('an entered due value replaces the derived one', () => {
    expect(deriveSchedule(saveValues({ dueOdometer: 70_000 }), services)).toMatchObject({
      dueDate: '2027-04-10',
      dueOdometer: 70_000,
    });
  });

  test('a service after the edit reschedules again', () => {
    const laterService = buildService({ id: 'service-2', date: '2026-11-01', odometer: 69_000 });
    const reminder = saveValues({ dueOdometer: 70_000 });
    expect(deriveSchedule(reminder, [...services, laterService]).dueOdometer).toBe(84_000);
  });
});
