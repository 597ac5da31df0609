import { DEFAULT_INTENT_RULES, INTENT_RULES } from './intentRules.js';
import { isWithinTopic } from './topics.js';

function listFeatures({ cues, topics, periods, vehicleIds, terms, optionalTerms, amountBounds }) {
  const derivedFeatures = {
    fuelTopic: topics.some((topic) => isWithinTopic(topic, 'fuel')),
    otherTopic: topics.some((topic) => !isWithinTopic(topic, 'fuel')),
    severalTopics: topics.length > 1,
    subject: topics.length + terms.length > optionalTerms.length,
    terms: terms.length > 0,
    period: periods.length > 0,
    vehicle: vehicleIds.length > 0,
    amountBounds: amountBounds !== null,
  };
  return [...cues, ...Object.keys(derivedFeatures).filter((name) => derivedFeatures[name])];
}

/** Returns the first of `rules` that `query` passes. */
export function findRule(rules, query) {
  const features = listFeatures(query);
  const hasAny = (names) => names.some((name) => features.includes(name));
  return rules.find(({ all, none }) => all.every(hasAny) && !hasAny(none));
}

/** Returns the intent that `query` expresses by itself, or null. */
export const findIntent = (query) => findRule(INTENT_RULES, query)?.intent ?? null;

export const findDefaultIntent = (query) => findRule(DEFAULT_INTENT_RULES, query).intent;
