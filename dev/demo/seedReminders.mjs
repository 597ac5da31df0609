import { addDays } from '../../domain/dates.js';

// By the vehicle's model. `dueInDays` counts from today.
const DEMO_REMINDERS = {
  Clio: [
    {
      title: 'Oil change',
      partId: 'engine_oil',
      dueOdometer: 60_000,
      intervalKm: 15_000,
    },
    { title: 'Insurance renewal', dueInDays: 74, intervalMonths: 12, hasFixedDate: true },
    { title: 'Inspection', dueInDays: 320, intervalMonths: 24 },
    {
      title: 'Timing belt',
      partId: 'timing_belt',
      dueInDays: 540,
      dueOdometer: 120_000,
      intervalKm: 120_000,
      intervalMonths: 96,
    },
  ],
  'e-208': [
    { title: 'Inspection', dueInDays: 243, intervalMonths: 24 },
    { title: 'Brake fluid', partId: 'brake_fluid', dueInDays: 250, intervalMonths: 24 },
  ],
};

export async function seedReminders(api, { vehicles, today }) {
  for (const { id: vehicleId, model } of vehicles) {
    for (const { dueInDays, ...fields } of DEMO_REMINDERS[model] ?? []) {
      const dueDate = dueInDays ? addDays(today, dueInDays) : null;
      await api.post('/reminders', { vehicleId, dueDate, ...fields });
    }
  }
}
