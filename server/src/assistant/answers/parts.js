import { formatServiceOdometer, formatSpan } from '../../../../domain/formatting/reminders.js';
import { isPartOfTopic } from '../question/topics.js';
import { createTextAnswer } from './answer.js';
import { describeSelection, describeVehicles, nameVehicle, toBullet } from './wording.js';

const MAX_PART_COUNT = 6;
const CONDITION_WORDS = { green: 'good', amber: 'wearing', red: 'due for replacement' };

/** Lists the serviced parts that the query is about, the most worn first. */
export function selectParts({ logbook, vehicles, query: { topics } }) {
  return vehicles
    .flatMap((vehicle) =>
      logbook.listParts(vehicle).map((part) => ({ ...part, vehicleId: vehicle.id })),
    )
    .filter(
      ({ key, wear }) =>
        wear !== null && (topics.length === 0 || topics.some((topic) => isPartOfTopic(key, topic))),
    )
    .sort((a, b) => b.wear - a.wear);
}

function describePart(
  scope,
  { label, wear, condition, lifeKm, lifeMonths, lastService, vehicleId },
) {
  const { formatter } = scope;
  const life = formatSpan(lifeKm, lifeMonths, formatter);
  const service = `Last serviced on ${formatter.formatDate(lastService.date)}, at ${formatServiceOdometer(lastService, formatter)}.`;
  const state = `${label}, ${CONDITION_WORDS[condition]}${life ? `: ${Math.round(100 * wear)}% of a service life of ${life}` : ''}.`;
  return toBullet(nameVehicle(scope, vehicleId, `${state} ${service}`));
}

export function answerPartWear(scope, heading, parts) {
  const listedParts = parts.slice(0, MAX_PART_COUNT);
  return {
    lines: [heading, ...listedParts.map((part) => describePart(scope, part))],
    recordIds: listedParts.map(({ lastService }) => lastService.id),
  };
}

export function answerCondition(scope) {
  const parts = selectParts(scope);
  if (parts.length > 0) {
    return answerPartWear(
      scope,
      `Wear ${describeVehicles(scope)}, estimated from the records, worst first:`,
      parts,
    );
  }
  return createTextAnswer(
    `I can’t estimate the wear: I found no ${describeSelection(scope, 'serviced part')}.`,
  );
}
