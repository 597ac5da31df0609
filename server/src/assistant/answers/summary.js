import { summarizeEconomy } from '../../../../domain/economy.js';
import { formatRecordTitle } from '../../../../domain/formatting/records.js';
import { MIN_DISTANCE_KM } from '../../../../domain/statistics/rates.js';
import { formatCount } from '../../../../domain/text.js';
import { joinAnswers, listCitedIds } from './answer.js';
import { toGroupBullets } from './grouping.js';
import { describeReminder, selectReminders } from './reminders.js';
import { ALL_TIME, changeQuery, narrowToVehicle, selectRecords } from './scope.js';
import { listCostRows } from './spending.js';
import {
  countRecords,
  describeOdometer,
  describePeriod,
  formatTotal,
  joinWords,
  toBullet,
} from './wording.js';

const MAX_SERVICE_COUNT = 5;

function describeActivity(scope, vehicle, totals) {
  const { logbook, range, formatter } = scope;
  const period = describePeriod(scope);
  if (totals.length === 0) return `${joinWords('It has no record', period)}.`;
  const [distanceKm] = logbook.listDistances(vehicle, [range]);
  const economies = summarizeEconomy(logbook.listEconomyIntervals(vehicle, range)).map(
    ({ average, energyType }) => formatter.formatEconomy(average, energyType),
  );
  return joinWords(
    `It has ${formatCount(countRecords(totals), 'record')} ${period || `since ${formatter.formatDate(totals.at(-1).date)}`}, for ${formatTotal(totals, formatter)}.`,
    distanceKm >= MIN_DISTANCE_KM && `It covered ${formatter.formatDistance(distanceKm)}.`,
    economies.length > 0 && `It averaged ${economies.join(' and ')}.`,
  );
}

function summarizeVehicle(scope, vehicle) {
  const { formatter } = scope;
  const selection = selectRecords(scope);
  const totals = selection.listTotals('category');
  const costs = totals.filter(({ amountMinor }) => amountMinor !== null);
  const serviceScope = changeQuery(scope, { topics: ['maintenance'] });
  const services = selectRecords(serviceScope).listLatest(MAX_SERVICE_COUNT);
  const serviceBullets = services.map((record) =>
    toBullet(`${formatRecordTitle(record, formatter)}, ${formatter.formatDate(record.date)}`),
  );
  const [nextReminder] = selectReminders({ ...scope, ...ALL_TIME });
  return {
    lines: [
      `${describeOdometer(scope, vehicle)} ${describeActivity(scope, vehicle, totals)}`,
      ...toGroupBullets(listCostRows(scope, costs, 'category'), -1),
      ...(services.length > 0 ? ['', 'Latest maintenance:', ...serviceBullets] : []),
      ...(nextReminder ? ['', `Next: ${describeReminder(scope, nextReminder)}`] : []),
    ],
    recordIds: listCitedIds(
      services.length > 0 ? services : selection.listLatest(MAX_SERVICE_COUNT),
    ),
  };
}

export function answerSummary(scope) {
  return joinAnswers(
    scope.vehicles.map((vehicle) => summarizeVehicle(narrowToVehicle(scope, vehicle), vehicle)),
  );
}
