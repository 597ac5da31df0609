import { foldText } from '../text.js';
import { getDueValuesAfter } from './schedule.js';

// In the order offered. A suggestion with a `partId` takes its intervals from that part's life.
const SUGGESTIONS = [
  { title: 'Oil change', partId: 'engine_oil' },
  { title: 'Inspection', intervalMonths: 24 },
  { title: 'Insurance renewal', intervalMonths: 12, hasFixedDate: true },
  { title: 'Chain replacement', partId: 'drive_chain' },
  { title: 'Front tyres', partId: 'tyre_front' },
  { title: 'Front brakes', partId: 'brake_front' },
  { title: 'Brake fluid', partId: 'brake_fluid' },
  { title: 'Timing belt', partId: 'timing_belt' },
  { title: 'Cabin filter', partId: 'cabin_filter' },
  { title: 'Fuel filter', partId: 'fuel_filter' },
  { title: 'Spark plugs', partId: 'spark_plugs' },
  { title: 'Road tax', intervalMonths: 12, hasFixedDate: true },
];

const createDraft = (fields, start) => ({ ...fields, ...getDueValuesAfter(start, fields) });

/** Drafts a reminder for `part` (see `listPartConditions`), due one life after its last service. */
export function createPartReminderDraft(part, { odometer, today }) {
  const title = SUGGESTIONS.find(({ partId }) => partId === part.key)?.title ?? part.label;
  const intervals = { intervalMonths: part.lifeMonths, intervalKm: part.lifeKm };
  return createDraft(
    { title, partId: part.key, ...intervals, hasFixedDate: false },
    part.lastService ?? { date: today, odometer: Math.round(odometer) },
  );
}

/** Drafts the usual reminders that fit the vehicle's `parts` and that `reminders` does not cover. */
export function listSuggestions({ parts, reminders, odometer, today }) {
  const openReminders = reminders.filter(({ isDone }) => !isDone);
  const isCovered = ({ title, partId }) =>
    openReminders.some(
      (reminder) => reminder.partId === partId || foldText(reminder.title) === foldText(title),
    );

  return SUGGESTIONS.filter((suggestion) => !isCovered(suggestion)).flatMap((suggestion) => {
    if (suggestion.partId === undefined) {
      const deadline = { partId: null, intervalKm: null, hasFixedDate: false, ...suggestion };
      return [createDraft(deadline, { date: today })];
    }
    const part = parts.find(({ key }) => key === suggestion.partId);
    return part ? [createPartReminderDraft(part, { odometer, today })] : [];
  });
}
