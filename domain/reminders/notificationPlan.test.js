import fc from 'fast-check';
import { buildReminder, buildService } from '../../dev/testing/reminderFixtures.js';
import { addDays, DAY_MS, toLocalDate } from '../dates.js';
import { MAX_SCHEDULED_NOTIFICATIONS, planNotifications } from './notificationPlan.js';
import { deriveReminders } from './status.js';

const getLocalMs = (dateTime) => new Date(dateTime).getTime();
const START_MS = getLocalMs('2027-01-10T12:00');
const listStages = (notices) => notices.map(({ stage }) => stage);

/** Returns a function that plans for `reminders`, carrying the log from call to call. */
function createPlanner(...reminders) {
  let log = [];
  return ({ nowMs = START_MS, odometer = 50_000, services = [] } = {}) => {
    const context = { services, odometer, today: toLocalDate(nowMs) };
    const plan = planNotifications({ reminders: deriveReminders(reminders, context), log, nowMs });
    log = plan.log;
    return plan;
  };
}

const byDistance = buildReminder({ dueOdometer: 60_000, intervalKm: 15_000 });
const byDate = buildReminder({ dueDate: '2027-06-30' });

test('a date is scheduled 30 days ahead and on the day, at 9:00', () => {
  expect(createPlanner(byDate)().scheduled.map(({ fireAtMs }) => fireAtMs)).toEqual([
    getLocalMs('2027-05-31T09:00'),
    getLocalMs('2027-06-30T09:00'),
  ]);
});

test('a notice delivered while the app was closed is not presented again', () => {
  const plan = createPlanner(byDate);
  plan();
  expect(plan({ nowMs: getLocalMs('2027-06-02T08:00') }).immediate).toEqual([]);
});

test('a distance is announced once when due and once when reached', () => {
  const plan = createPlanner(byDistance);
  const stages = [58_900, 59_100, 59_500, 60_000, 60_400].map((odometer) =>
    listStages(plan({ odometer }).immediate),
  );
  expect(stages).toEqual([[], ['due'], [], ['reached'], []]);
});

test('becoming due by distance cancels the notice scheduled 30 days ahead', () => {
  const plan = createPlanner({ ...byDistance, dueDate: '2027-06-30' });
  plan();
  expect(listStages(plan({ odometer: 59_100 }).scheduled)).toEqual(['reached']);
});

test('passing both thresholds at once presents one notice', () => {
  expect(listStages(createPlanner(byDistance)({ odometer: 61_000 }).immediate)).toEqual([
    'reached',
  ]);
});

test('a mistyped reading, once corrected, does not use up the notice', () => {
  const plan = createPlanner(byDistance);
  plan({ odometer: 580_000 });
  plan({ odometer: 58_000 });
  expect(listStages(plan({ odometer: 59_100 }).immediate)).toEqual(['due']);
});

test('the next cycle is announced even if it is first seen when already due', () => {
  const plan = createPlanner(byDistance);
  plan({ odometer: 59_100 });
  const { immediate } = plan({ odometer: 75_500, services: [buildService()] });
  expect(listStages(immediate)).toEqual(['due']);
});

test('deleting the service does not repeat the earlier notice', () => {
  const plan = createPlanner(byDistance);
  plan({ odometer: 61_200 });
  plan({ odometer: 61_200, services: [buildService()] });
  expect(plan({ odometer: 61_200 }).immediate).toEqual([]);
});

test('a done reminder has no notice', () => {
  expect(createPlanner(byDate)({ services: [buildService()] }).scheduled).toEqual([]);
});

test('only the soonest notices are scheduled', () => {
  const reminders = Array.from({ length: 50 }, (_, index) =>
    buildReminder({ id: `reminder-${index}`, dueDate: addDays('2027-06-30', index * 40) }),
  );
  const { scheduled } = createPlanner(...reminders)();
  expect(scheduled).toHaveLength(MAX_SCHEDULED_NOTIFICATIONS);
  expect(scheduled.at(-1).reminder.id).toBe('reminder-29');
});

test('whenever the app runs, no notice repeats and the reached one is delivered', () => {
  const stepArbitrary = fc.record({ hourCount: fc.nat(24 * 40), distanceKm: fc.nat(2000) });
  fc.assert(
    fc.property(fc.array(stepArbitrary, { maxLength: 15 }), (steps) => {
      const plan = createPlanner({ ...byDistance, dueDate: '2027-06-30' });
      const state = { nowMs: START_MS, odometer: 50_000 };
      const deliveredStages = [];
      let pending = plan(state).scheduled;
      for (const { hourCount, distanceKm } of [...steps, { hourCount: 9000, distanceKm: 0 }]) {
        state.nowMs += (hourCount * DAY_MS) / 24;
        state.odometer += distanceKm;
        const { immediate, scheduled } = plan(state);
        const fired = pending.filter(({ fireAtMs }) => fireAtMs <= state.nowMs);
        deliveredStages.push(...listStages([...fired, ...immediate]));
        pending = scheduled;
      }
      expect([['reached'], ['due', 'reached']]).toContainEqual(deliveredStages);
    }),
  );
});

test('an 800 km interval is announced when reached, and not as soon as it is completed', () => {
  const plan = createPlanner(buildReminder({ dueOdometer: 50_000, intervalKm: 800 }));
  const services = [buildService({ odometer: 50_000 })];
  const stages = [50_000, 50_800].map((odometer) =>
    listStages(plan({ odometer, services }).immediate),
  );
  expect(stages).toEqual([[], ['reached']]);
});

test('a monthly reminder that was completed is scheduled for its due day only', () => {
  const plan = createPlanner(buildReminder({ dueDate: '2027-01-10', intervalMonths: 1 }));
  const { scheduled } = plan({ services: [buildService({ date: '2027-01-10' })] });
  expect(listStages(scheduled)).toEqual(['reached']);
});
