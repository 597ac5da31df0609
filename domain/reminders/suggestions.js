import { toHandbookDistance } from '../parts/catalog.js';
import { foldText } from '../text.js';
import { getDueValuesAfter } from './schedule.js';

// In the order offered. A suggestion with a `partId` takes its intervals from that part's life;
// one with a `requiredPartId` needs that part, but does not renew it.
const SUGGESTIONS = [
  { title: 'Oil change', partId: 'engine_oil' },
  { title: 'Chain lubrication', requiredPartId: 'drive_chain', intervalKm: 1000 },
  { title: 'Inspection', intervalMonths: 24 },
  { title: 'Insurance renewal', intervalMonths: 12, hasFixedDate: true },
  { title: 'Chain replacement', partId: 'drive_chain' },
  { title: 'Front tyres', partId: 'tyre_front' },
  { title: 'Rear tyres', partId: 'tyre_rear' },
  { title: 'Front brakes', partId: 'brake_front' },
  { title: 'Brake fluid', partId: 'brake_fluid' },
  { title: 'Timing belt', partId: 'timing_belt' },
  { title: 'Cabin filter', partId: 'cabin_filter' },
  { title: 'Fuel filter', partId: 'fuel_filter' },
  { title: 'Spark plugs', partId: 'spark_plugs' },
  { title: 'Road tax', intervalMonths: 12, hasFixedDate: true },
];

/** A draft keeps its `start`, the `{ date, odometer }` from which its intervals count. */
function createDraft(fields, start) {
  return { hasFixedDate: false, ...fields, ...getDueValuesAfter(start, fields), start };
}

/** Drafts a reminder for `part` (see `listPartConditions`), due one life after its last service. */
export function createPartReminderDraft(part, { odometer, today }) {
  const title = SUGGESTIONS.find(({ partId }) => partId === part.key)?.title ?? part.label;
  return createDraft(
    { title, partId: part.key, intervalMonths: part.lifeMonths, intervalKm: part.lifeKm },
    part.lastService ?? { date: today, odometer },
  );
}

/** Drafts the usual reminders that fit the vehicle's `parts` and that `reminders` does not cover. */
export function listSuggestions({ parts, reminders, odometer, today, units }) {
  const openReminders = reminders.filter(({ isDone }) => !isDone);
  const isCovered = ({ title, partId }) =>
    openReminders.some(
      (reminder) => reminder.partId === partId || foldText(reminder.title) === foldText(title),
    );

  const findPart = (partId) => parts.find(({ key }) => key === partId);
  const isFitted = ({ partId, requiredPartId = partId }) =>
    !requiredPartId || findPart(requiredPartId);

  return SUGGESTIONS.filter((suggestion) => isFitted(suggestion) && !isCovered(suggestion)).map(
    ({ title, partId, intervalMonths = null, intervalKm = null, hasFixedDate = false }) => {
      if (partId) return createPartReminderDraft(findPart(partId), { odometer, today });
      const intervals = { intervalMonths, intervalKm: toHandbookDistance(intervalKm, units) };
      return createDraft(
        { title, partId: null, hasFixedDate, ...intervals },
        { date: today, odometer },
      );
    },
  );
}
