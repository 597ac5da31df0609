import { addDays } from '../../../../domain/dates.js';
import {
  formatDueValues,
  formatRemaining,
  formatSpan,
} from '../../../../domain/formatting/reminders.js';
import { findPartTopic, isReminderOfTopic, listTopicsInText } from '../question/topics.js';
import { hasCue } from './grouping.js';
import { listPartWear, selectParts } from './parts.js';
import { listPreparationTips } from './preparationTips.js';
import { findLatestRecord } from './records.js';
import { ALL_TIME, changeQuery, hasTerms } from './selectRecords.js';
import {
  createTextAnswer,
  describeNotes,
  describeRecord,
  describeSelection,
  describeVehicles,
  joinAnswers,
  joinWords,
  nameVehicle,
  toBullet,
} from './wording.js';

const MAX_UPCOMING_COUNT = 3;
const MAX_PREPARED_COUNT = 3;

const isDue = ({ status }) => status === 'due';
const hasSubject = ({ query }) => query.topics.length + query.terms.length > 0;

/** Lists the open reminders that the query is about, the most urgent first. */
export function selectReminders({ logbook, vehicles, period, today, query: { topics, terms } }) {
  const isInPeriod = (reminder) =>
    period === null ||
    isDue(reminder) ||
    (reminder.expectedDays !== null &&
      addDays(today, Math.floor(reminder.expectedDays)) <= period.endDate);
  return vehicles
    .flatMap((vehicle) => logbook.listReminders(vehicle))
    .filter(
      (reminder) => !reminder.isDone && isInPeriod(reminder) && hasTerms(reminder.title, terms),
    )
    .filter(
      (reminder) =>
        topics.length === 0 || topics.some((topic) => isReminderOfTopic(reminder, topic)),
    )
    .sort(
      (a, b) =>
        isDue(b) - isDue(a) ||
        (a.expectedDays ?? Number.MAX_VALUE) - (b.expectedDays ?? Number.MAX_VALUE),
    );
}

export function describeReminder(scope, reminder) {
  const { formatter, today } = scope;
  const { title, vehicleId, measure, estimatedDate, intervalKm, intervalMonths } = reminder;
  const interval = hasCue(scope, 'frequency') && formatSpan(intervalKm, intervalMonths, formatter);
  const text = joinWords(
    `${title}, ${formatRemaining(reminder, formatter)}. ${formatDueValues(reminder, formatter)}.`,
    interval && `It repeats every ${interval}.`,
    measure === 'distance' &&
      estimatedDate > today &&
      `At your recent use, that is around ${formatter.formatDate(estimatedDate)}.`,
  );
  return nameVehicle(scope, vehicleId, text);
}

function listReminderTopics({ partId, title }) {
  const partTopic = findPartTopic(partId);
  return partTopic ? [partTopic] : listTopicsInText(title);
}

/** Returns the record that last completed `reminder`, else the latest on the same topic. */
function findLastDone(scope, reminder) {
  const { logbook, vehicles } = scope;
  if (reminder.lastCompletion?.id) return logbook.findRecord(reminder.lastCompletion.id);
  const topics = listReminderTopics(reminder);
  if (topics.length === 0) return undefined;
  return findLatestRecord({
    ...changeQuery(scope, { topics, terms: [], excludedTopics: [], amountBounds: null }),
    ...ALL_TIME,
    vehicles: vehicles.filter(({ id }) => id === reminder.vehicleId),
  });
}

function answerNoReminder(scope) {
  const { terms, topics } = scope.query;
  const sentence = `I found no ${describeSelection(scope, 'open reminder')}.`;
  if (terms.length > 0) return { ...createTextAnswer(sentence), isUnderstood: false };
  const parts = selectParts(scope).filter(
    ({ condition }) => topics.length > 0 || condition !== 'green',
  );
  return parts.length > 0
    ? listPartWear(scope, `${sentence} Going by the records:`, parts)
    : createTextAnswer(sentence, 'You can add one in the vehicle’s Reminders tab.');
}

export function answerDue(scope) {
  const reminders = selectReminders(scope);
  if (reminders.length === 0) return answerNoReminder(scope);
  const toBullets = (items) => items.map((reminder) => toBullet(describeReminder(scope, reminder)));
  const listLastDone = (items) => items.flatMap((reminder) => findLastDone(scope, reminder) ?? []);
  if (hasSubject(scope) || scope.period !== null) {
    const heading = joinWords(
      'Reminders',
      describeVehicles(scope),
      scope.period &&
        `that are due, or will be by ${scope.formatter.formatDate(scope.period.endDate)}`,
    );
    return { lines: [`${heading}:`, ...toBullets(reminders)], records: listLastDone(reminders) };
  }

  const dueReminders = reminders.filter(isDue);
  const upcomingReminders = reminders
    .filter((reminder) => !isDue(reminder))
    .slice(0, MAX_UPCOMING_COUNT);
  return {
    lines: [
      dueReminders.length > 0
        ? `Due now or soon ${describeVehicles(scope)}:`
        : `Nothing is due yet ${describeVehicles(scope)}.`,
      ...toBullets(dueReminders),
      ...(upcomingReminders.length > 0 ? ['', 'Later:', ...toBullets(upcomingReminders)] : []),
    ],
    records: listLastDone(dueReminders),
  };
}

function listPreparation(scope, heading, topics, lastRecord) {
  const lastTime =
    lastRecord &&
    joinWords(
      `Last time: ${describeRecord(lastRecord, scope.formatter)}.`,
      describeNotes(lastRecord),
    );
  return {
    lines: [heading, ...[lastTime, ...listPreparationTips(topics)].filter(Boolean).map(toBullet)],
    records: lastRecord ? [lastRecord] : [],
  };
}

/** What is due, what it cost last time, and what to check or bring. */
export function answerPrepare(scope) {
  const { topics, terms } = scope.query;
  const reminders = selectReminders(scope);
  if (reminders.length === 0) {
    if (topics.length === 0 || terms.length > 0) return answerNoReminder(scope);
    const heading = `I found no ${describeSelection(scope, 'open reminder')}, so I can’t say when it is due.`;
    return listPreparation(scope, heading, topics, findLatestRecord({ ...scope, ...ALL_TIME }));
  }
  const nextReminders = reminders.filter((reminder, index) => index === 0 || isDue(reminder));
  const answers = nextReminders
    .slice(0, MAX_PREPARED_COUNT)
    .map((reminder) =>
      listPreparation(
        scope,
        describeReminder(scope, reminder),
        listReminderTopics(reminder),
        findLastDone(scope, reminder),
      ),
    );
  return joinAnswers(answers, ['']);
}
