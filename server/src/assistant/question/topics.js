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

export function isPartOfTopic(partKey, topic) {
  return isWithinTopic(findPartTopic(partKey), topic);
}

/** Lists the record kinds that can match `topic`. People log parts and fees under either kind. */
export function listTopicKinds(topic) {
  const { kind, energyType } = TOPICS[topic];
  if (energyType) return ['fuel'];
  return kind ? [kind] : ['maintenance', 'expense'];
}

/** A record's fields decide; its title does only for parts, and where it has no category. */
export function isRecordOfTopic(record, topic) {
  const { kind, energyType, category } = TOPICS[topic];
  if (kind) return record.kind === kind;
  if (energyType) return record.energyType === energyType;
  if (record.kind === 'fuel') return false;
  if (category) {
    if (record.category === category) return true;
    return (
      record.kind === 'expense' &&
      (record.category ?? 'other') === 'other' &&
      isTopicInText(topic, record.title)
    );
  }
  return (
    record.partIds.some((key) => isPartOfTopic(key, topic)) || isTopicInText(topic, record.title)
  );
}

export function isReminderOfTopic({ partId, title }, topic) {
  return isPartOfTopic(partId, topic) || isTopicInText(topic, title);
}
