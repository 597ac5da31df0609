import { findPartTopic, listTopicsInText } from '../question/topics.js';
import { joinAnswers } from './answer.js';
import { findLatestRecord } from './occurrence.js';
import { listPreparationTips } from './preparationTips.js';
import { answerNoReminder, describeReminder, isDue, selectReminders } from './reminders.js';
import { ALL_TIME, changeQuery } from './scope.js';
import {
  describeNotes,
  describeRecord,
  describeSelection,
  joinWords,
  toBullet,
} from './wording.js';

const MAX_PREPARED_COUNT = 3;

function listReminderTopics({ partId, title }) {
  const partTopic = findPartTopic(partId);
  return partTopic ? [partTopic] : listTopicsInText(title);
}

/** Returns the record that last completed `reminder`, else the latest on one of its `topics`. */
function findLastDone(scope, { lastCompletion, vehicleId }, topics) {
  if (lastCompletion?.id) return scope.logbook.listRecordsById([lastCompletion.id])[0];
  if (topics.length === 0) return undefined;
  return findLatestRecord({
    ...changeQuery(scope, { topics, terms: [] }),
    ...ALL_TIME,
    vehicles: scope.vehicles.filter(({ id }) => id === vehicleId),
  });
}

function answerTopicPreparation(scope, heading, topics, lastRecord) {
  const lastTime =
    lastRecord &&
    joinWords(
      `Last time: ${describeRecord(lastRecord, scope.formatter)}.`,
      describeNotes(lastRecord),
    );
  return {
    lines: [heading, ...[lastTime, ...listPreparationTips(topics)].filter(Boolean).map(toBullet)],
    recordIds: lastRecord ? [lastRecord.id] : [],
  };
}

function answerReminderPreparation(scope, reminder) {
  const topics = listReminderTopics(reminder);
  const lastRecord = findLastDone(scope, reminder, topics);
  return answerTopicPreparation(scope, describeReminder(scope, reminder), topics, lastRecord);
}

/** What is due, what it cost last time, and what to check or bring. */
export function answerPrepare(scope) {
  const { topics, terms } = scope.query;
  const reminders = selectReminders(scope);
  if (reminders.length === 0) {
    if (topics.length === 0 || terms.length > 0) return answerNoReminder(scope);
    const heading = `I found no ${describeSelection(scope, 'open reminder')}, so I can’t say when it is due.`;
    const lastRecord = findLatestRecord({ ...scope, ...ALL_TIME });
    return answerTopicPreparation(scope, heading, topics, lastRecord);
  }
  return joinAnswers(
    reminders
      .filter((reminder, index) => index === 0 || isDue(reminder))
      .slice(0, MAX_PREPARED_COUNT)
      .map((reminder) => answerReminderPreparation(scope, reminder)),
  );
}
