import { isWithinTopic } from './topics.js';

// A feature of a query is one of its cues, or one of those that `listFeatures` derives. A rule
// passes when the query has a feature of each list in its `all`, and none of its `none`.

export const MONEY = ['money', 'costlier', 'dearest', 'cheapest', 'price'];
export const RANK = ['most', 'least', 'dearest', 'cheapest'];
export const GROUP = ['byMonth', 'byYear', 'byVendor', 'byCategory', 'whichVehicle'];
export const TIME_RATE = ['perDay', 'perWeek', 'perMonth', 'perYear'];
export const DISTANCE = ['distance', 'mileage', 'drive'];

export const hasSubject = ({ topics, terms }) => topics.length + terms.length > 0;

function listFeatures(query) {
  const { cues, topics, excludedTopics, periods, vehicleIds, terms } = query;
  const derivedFeatures = {
    fuelTopic: topics.some((topic) => isWithinTopic(topic, 'fuel')),
    otherTopic: topics.some((topic) => !isWithinTopic(topic, 'fuel')),
    severalTopics: topics.length > 1,
    excludedTopic: excludedTopics.length > 0,
    subject: hasSubject(query),
    terms: terms.length > 0,
    period: periods.length > 0,
    vehicle: vehicleIds.length > 0,
    amountBounds: query.amountBounds !== null,
    recordCount: query.recordCount > 1,
  };
  return [...cues, ...Object.keys(derivedFeatures).filter((name) => derivedFeatures[name])];
}

/** Returns the first of `rules` that `query` passes. */
export function findRule(rules, query) {
  const features = listFeatures(query);
  const hasAny = (names) => names.some((name) => features.includes(name));
  return rules.find(({ all, none }) => all.every(hasAny) && !hasAny(none));
}
