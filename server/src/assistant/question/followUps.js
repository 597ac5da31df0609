import { hasSubject, TIME_RATE } from './features.js';

const TERMINAL_INTENTS = [
  'unsupported',
  'forecast',
  'command',
  'help',
  'thanks',
  'keywords',
  'document',
  'invalidDate',
];
const SUBJECT_FREE_INTENTS = [
  'economy',
  'distance',
  'odometer',
  'trips',
  'summary',
  'specification',
];
// A follow-up's cue replaces the previous question's cues of the same group.
const EXCLUSIVE_CUE_GROUPS = [
  ['average', ...TIME_RATE, 'byMonth', 'byYear', 'byVendor', 'byCategory'],
  ['most', 'least', 'dearest', 'cheapest', 'best', 'worst', 'last', 'first'],
  ['business', 'personal'],
];
const MODIFIER_CUES = [
  ...EXCLUSIVE_CUE_GROUPS.flat(),
  'allTime',
  'allVehicles',
  'otherVehicle',
  'where',
  'when',
];

function mergeCues(previousCues, cues) {
  const replacedCues = EXCLUSIVE_CUE_GROUPS.filter((group) =>
    group.some((cue) => cues.includes(cue)),
  ).flat();
  return [...new Set([...previousCues.filter((cue) => !replacedCues.includes(cue)), ...cues])];
}

function inheritVehicleIds({ cues, vehicleIds }, previous, vehicles) {
  if (vehicleIds.length > 0 || cues.includes('allVehicles') || cues.includes('whichVehicle'))
    return vehicleIds;
  if (!cues.includes('otherVehicle')) return previous.vehicleIds;
  return vehicles.map(({ id }) => id).filter((id) => !previous.vehicleIds.includes(id));
}

function inheritPeriods({ cues, periods }, previous) {
  if (cues.includes('allTime')) return periods;
  if (periods.length === 1 && cues.includes('compare'))
    return [...previous.periods.slice(0, 1), ...periods];
  return periods.length > 0 ? periods : previous.periods;
}

/**
 * "And tolls?" replaces the subject and keeps the limits; "And how much was the battery?" keeps
 * neither.
 */
function inheritFilters(query, ownIntent, previous) {
  const keepsSubject = !hasSubject(query) && !SUBJECT_FREE_INTENTS.includes(ownIntent);
  const { topics, terms, excludedTopics } = previous;
  return {
    ...(keepsSubject && { topics, terms }),
    ...(keepsSubject && query.excludedTopics.length === 0 && { excludedTopics }),
    ...((keepsSubject || ownIntent === null) && {
      amountBounds: query.amountBounds ?? previous.amountBounds,
      currencySymbol: query.currencySymbol ?? previous.currencySymbol,
      recordCount: query.recordCount ?? previous.recordCount,
    }),
  };
}

/** "How much did it cost?" is about the record just found, not about all such records. */
function isAboutSameRecord(query, ownIntent, previous) {
  return (
    ['occurrence', 'extreme'].includes(previous.intent) &&
    ['spending', 'odometer', 'distance', 'quantity'].includes(ownIntent) &&
    !hasSubject(query) &&
    query.cues.includes('past') &&
    query.periods.length === 0 &&
    !query.cues.includes('allTime')
  );
}

/** Fills what `query` leaves out from the `previous` one. `ownIntent` is null for "And in May?". */
export function completeFollowUp(query, ownIntent, previous, vehicles) {
  if (isAboutSameRecord(query, ownIntent, previous)) return previous;

  const isRankChange =
    ownIntent === 'extreme' && ['economy', 'price', 'trips'].includes(previous.intent);
  const intent = isRankChange ? previous.intent : (ownIntent ?? previous.intent);
  const isSameIntent = intent === previous.intent;
  return {
    ...query,
    ...inheritFilters(query, ownIntent, previous),
    intent,
    cues: isSameIntent ? mergeCues(previous.cues, query.cues) : query.cues,
    periods: intent === 'due' && !isSameIntent ? query.periods : inheritPeriods(query, previous),
    vehicleIds: inheritVehicleIds(query, previous, vehicles),
  };
}

/** Tells whether `query` continues the `previous` one, which is null in a new conversation. */
export function isFollowUp(query, ownIntent, previous) {
  if (previous === null || TERMINAL_INTENTS.includes(previous.intent)) return false;
  const { cues, excludedTopics, periods, vehicleIds } = query;
  if (cues.includes('reference') || (ownIntent !== null && cues.includes('leadingAnd')))
    return true;
  if (ownIntent !== null) {
    const refersBack = cues.includes('pronoun') && vehicleIds.length === 0;
    return !hasSubject(query) && (refersBack || cues.includes('followUp'));
  }
  const hasChange =
    periods.length + vehicleIds.length + excludedTopics.length > 0 ||
    cues.some((cue) => MODIFIER_CUES.includes(cue));
  const isMarked = ['leadingAnd', 'followUp', 'restriction'].some((cue) => cues.includes(cue));
  return isMarked ? hasChange || hasSubject(query) : hasChange && !hasSubject(query);
}
