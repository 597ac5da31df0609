import { addDays } from '../../../../domain/dates.js';
import {
  formatDueValues,
  formatRemaining,
  formatSpan,
} from '../../../../domain/formatting/reminders.js';
import { hasSubject } from '../question/features.js';
import { hasTerms } from '../question/terms.js';
import { isReminderOfTopic } from '../question/topics.js';
import { createRefusal, createTextAnswer, joinAnswers } from './answer.js';
import { answerPartWear, selectParts } from './parts.js';
import { hasCue } from './scope.js';
import {
  describeSelection,
  describeVehicles,
  joinWords,
  nameVehicle,
  toBullet,
} from './wording.js';

const MAX_UPCOMING_COUNT = 3;

export const isDue = ({ status }) => status === 'due';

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
  const interval =
    hasCue(scope, 'frequency', 'interval') && formatSpan(intervalKm, intervalMonths, formatter);
  const text = joinWords(
    `${title}, ${formatRemaining(reminder, formatter)}. ${formatDueValues(reminder, formatter)}.`,
    interval && `It repeats every ${interval}.`,
    measure === 'distance' &&
      estimatedDate > today &&
      `At your recent use, that is around ${formatter.formatDate(estimatedDate)}.`,
  );
  return nameVehicle(scope, vehicleId, text);
}

/** A repeating reminder is due an interval after the record that last completed it. */
const listCompletionIds = (reminders) =>
  reminders.flatMap(({ lastCompletion }) => lastCompletion?.id ?? []);

export function answerNoReminder(scope) {
  const { terms, topics } = scope.query;
  const sentence = `I found no ${describeSelection(scope, 'open reminder')}.`;
  if (terms.length > 0) return createRefusal(sentence);
  const parts = selectParts(scope).filter(
    ({ condition }) => topics.length > 0 || condition !== 'green',
  );
  return parts.length > 0
    ? answerPartWear(scope, `${sentence} Going by the records:`, parts)
    : createTextAnswer(sentence, 'You can add one in the vehicle’s Reminders tab.');
}

const toReminderBullets = (scope, reminders) =>
  reminders.map((reminder) => toBullet(describeReminder(scope, reminder)));

function answerReminderList(scope, reminders) {
  const { period, formatter } = scope;
  const heading = joinWords(
    'Reminders',
    describeVehicles(scope),
    period && `that are due, or will be by ${formatter.formatDate(period.endDate)}`,
  );
  return {
    lines: [`${heading}:`, ...toReminderBullets(scope, reminders)],
    recordIds: listCompletionIds(reminders),
  };
}

function answerOutlook(scope, reminders) {
  const dueReminders = reminders.filter(isDue);
  const laterReminders = reminders.filter((reminder) => !isDue(reminder));
  const laterBullets = toReminderBullets(scope, laterReminders.slice(0, MAX_UPCOMING_COUNT));
  const hiddenCount = laterReminders.length - laterBullets.length;
  return {
    lines: [
      dueReminders.length > 0
        ? `Due now or soon ${describeVehicles(scope)}:`
        : `Nothing is due yet ${describeVehicles(scope)}.`,
      ...toReminderBullets(scope, dueReminders),
      ...(laterBullets.length > 0 ? ['', 'Later:', ...laterBullets] : []),
      ...(hiddenCount > 0 ? [`and ${hiddenCount} more.`] : []),
    ],
    recordIds: listCompletionIds(dueReminders),
  };
}

export function answerDue(scope) {
  const reminders = selectReminders(scope);
  if (reminders.length === 0) return answerNoReminder(scope);
  const listsAll = hasSubject(scope.query) || scope.period !== null || hasCue(scope, 'list');
  const answer = (listsAll ? answerReminderList : answerOutlook)(scope, reminders);
  const deniesOverdue =
    hasCue(scope, 'overdue') && !reminders.some(({ urgency }) => urgency === 'overdue');
  return deniesOverdue
    ? joinAnswers([createTextAnswer('None of these is overdue.'), answer])
    : answer;
}
