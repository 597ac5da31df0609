import { REMINDER_DEFAULTS } from '../../domain/reminders/schedule.js';

export function buildReminder(overrides) {
  return { ...REMINDER_DEFAULTS, id: 'reminder-1', title: 'Oil change', ...overrides };
}

export function buildService(overrides) {
  return {
    id: 'service-1',
    date: '2026-04-10',
    odometer: 61_200,
    reminderIds: ['reminder-1'],
    partIds: [],
    ...overrides,
  };
}
