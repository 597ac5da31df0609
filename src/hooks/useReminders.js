import { useToday } from '../context/AccountContext';
import { listParts } from '../services/reminders/parts';
import { listReminders } from '../services/reminders/reminders';
import { useLocalQuery } from './useLocalQuery';

/** Returns the query of the vehicle's derived reminders, most urgent first. */
export function useReminders(vehicle) {
  const today = useToday();
  return useLocalQuery(['reminders', vehicle.id, vehicle.initialOdometer, today], (account) =>
    listReminders(account, vehicle, today),
  );
}

/** Returns the most urgent reminder that is not done: null without one, undefined while loading. */
export function useNextReminder(vehicle) {
  const { data: reminders } = useReminders(vehicle);
  return reminders && (reminders.find(({ isDone }) => !isDone) ?? null);
}

/** Returns the query of the vehicle's parts with their wear, worst first. */
export function useParts(vehicle) {
  const today = useToday();
  const { id, type, fuelType, initialOdometer } = vehicle;
  return useLocalQuery(['parts', id, type, fuelType, initialOdometer, today], (account) =>
    listParts(account, vehicle, today),
  );
}
