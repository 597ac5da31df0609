import { TOPICS } from './topicDefinitions.js';
import { createPhraseMatcher, splitPhrases, splitWords } from './words.js';

export const TOPIC_ENTRIES = Object.entries(TOPICS).flatMap(([topic, { phrases }]) =>
  splitPhrases(phrases).map((phrase) => [phrase, { topic }]),
);

const matchTopicPhrases = createPhraseMatcher(TOPIC_ENTRIES);

/** Tells whether `topic` is `broaderTopic` or lies under it. */
export function isWithinTopic(topic, broaderTopic) {
  return (
    topic !== undefined &&
    (topic === broaderTopic || isWithinTopic(TOPICS[topic].parent, broaderTopic))
  );
}

export function listTopicsInText(text) {
  return matchTopicPhrases(splitWords(text)).flatMap(({ meaning }) => meaning?.topic ?? []);
}

export function isTopicInText(topic, text) {
  return listTopicsInText(text).some((textTopic) => isWithinTopic(textTopic, topic));
}

export function findPartTopic(partKey) {
  return Object.keys(TOPICS).find((topic) => TOPICS[topic].partKey === partKey);
}

export function listTopicPartKeys(topic) {
  return Object.keys(TOPICS)
    .filter((key) => isWithinTopic(key, topic))
    .flatMap((key) => TOPICS[key].partKey ?? []);
}

export function isPartOfTopic(partKey, topic) {
  return listTopicPartKeys(topic).includes(partKey);
}

export function isReminderOfTopic({ partId, title }, topic) {
  return isPartOfTopic(partId, topic) || isTopicInText(topic, title);
}
