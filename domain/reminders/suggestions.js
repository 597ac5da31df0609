import { foldText } from '../text.js';
import { fromKm, toKm } from '../units.js';
import { getDueValuesAfter } from './schedule.js';

const INTERVAL_STEP = 500;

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

/** The catalog's round km are not round in miles. A life that the user entered stays as it is. */
function getSuggestedIntervalKm({ lifeKm, defaultLife }, units) {
  if (lifeKm === null || lifeKm !== defaultLife.lifeKm) return lifeKm;
  return toKm(Math.round(fromKm(lifeKm, units) / INTERVAL_STEP) * INTERVAL_STEP, units);
}

/** Drafts a reminder for `part` (see `listPartConditions`), due one life after its last service. */
export function createPartReminderDraft(part, { odometer, today, units }) {
  const title = SUGGESTIONS.find(({ partId }) => partId === part.key)?.title ?? part.label;
  const intervals = {
    intervalMonths: part.lifeMonths,
    intervalKm: getSuggestedIntervalKm(part, units),
  };
  return createDraft(
    { title, partId: part.key, ...intervals, hasFixedDate: false },
    part.lastService ?? { date: today, odometer: Math.round(odometer) },
  );
}

/** Drafts the usual reminders that fit the vehicle's `parts` and that `reminders` does not cover. */
export function listSuggestions({ parts, reminders, odometer, today, units }) {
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
    return part ? [createPartReminderDraft(part, { odometer, today, units })] : [];
  });
}
