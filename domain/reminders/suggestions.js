import { toHandbookDistance } from '../parts/catalog.js';
import { foldText } from '../text.js';
import { getDueValuesAfter } from './schedule.js';

// In the order offered. A suggestion with a `partId` takes its intervals, and by default its title,
// from that part. One with a `requiredPartId` needs that part, but does not renew it.
const SUGGESTIONS = [
  { title: 'Oil change', partId: 'engine_oil' },
  { title: 'Chain lubrication', requiredPartId: 'drive_chain', intervalKm: 1000 },
  { title: 'Inspection', intervalMonths: 24 },
  { title: 'Insurance renewal', intervalMonths: 12, hasFixedDate: true },
  { title: 'Chain replacement', partId: 'drive_chain' },
  { partId: 'tyre_front' },
  { partId: 'tyre_rear' },
  { partId: 'brake_front' },
  { partId: 'brake_fluid' },
  { partId: 'timing_belt' },
  { partId: 'cabin_filter' },
  { partId: 'fuel_filter' },
  { partId: 'spark_plugs' },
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

function createOtherReminderDraft(suggestion, { odometer, today, units }) {
  const { title, intervalMonths = null, intervalKm = null, hasFixedDate = false } = suggestion;
  const intervals = { intervalMonths, intervalKm: toHandbookDistance(intervalKm, units) };
  return createDraft(
    { title, partId: null, hasFixedDate, ...intervals },
    { date: today, odometer },
  );
}

/** Drafts the usual reminders that fit the vehicle's `parts` and that `reminders` does not cover. */
export function listSuggestions({ parts, reminders, ...context }) {
  const findPart = (partId) => parts.find(({ key }) => key === partId);
  const isFitted = ({ partId, requiredPartId = partId }) =>
    !requiredPartId || findPart(requiredPartId);
  const isCovered = ({ title, partId }) =>
    reminders.some(
      (reminder) =>
        !reminder.isDone &&
        ((partId !== null && reminder.partId === partId) ||
          foldText(reminder.title) === foldText(title)),
    );

  return SUGGESTIONS.filter(isFitted)
    .map((suggestion) =>
      suggestion.partId
        ? createPartReminderDraft(findPart(suggestion.partId), context)
        : createOtherReminderDraft(suggestion, context),
    )
    .filter((draft) => !isCovered(draft));
}
