import { addDays } from '../../../../domain/dates.js';
import {
  formatDueValues,
  formatRemaining,
  formatSpan,
} from '../../../../domain/formatting/reminders.js';
import { hasTerms } from '../question/terms.js';
import { isReminderOfTopic } from '../question/topics.js';
import { createRefusal, createTextAnswer } from './answer.js';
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

export function answerDue(scope) {
  const reminders = selectReminders(scope);
  if (reminders.length === 0) return answerNoReminder(scope);
  const toBullets = (items) => items.map((reminder) => toBullet(describeReminder(scope, reminder)));
  if (hasSubject(scope) || scope.period !== null) {
    const heading = joinWords(
      'Reminders',
      describeVehicles(scope),
      scope.period &&
        `that are due, or will be by ${scope.formatter.formatDate(scope.period.endDate)}`,
    );
    return {
      lines: [`${heading}:`, ...toBullets(reminders)],
      recordIds: listCompletionIds(reminders),
    };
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
    recordIds: listCompletionIds(dueReminders),
  };
}
