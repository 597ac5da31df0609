import { summarizeEconomy } from '../../../../domain/economy.js';
import { formatRecordTitle, joinDetails } from '../../../../domain/formatting/records.js';
import { MIN_DISTANCE_KM } from '../../../../domain/statistics/rates.js';
import { formatCount } from '../../../../domain/text.js';
import {
  FUEL_TYPE_LABELS,
  getVehicleName,
  VEHICLE_TYPE_LABELS,
} from '../../../../domain/vehicles.js';
import { getCategoryLabel } from './grouping.js';
import { ALL_TIME, narrowToVehicle, selectRecords } from './selectRecords.js';
import { listCostBullets } from './spending.js';
import { describeReminder, selectReminders } from './reminders.js';
import {
  createTextAnswer,
  describePeriod,
  formatTotal,
  joinAnswers,
  joinWords,
  toBullet,
} from './wording.js';

const MAX_SERVICE_COUNT = 5;

function describeActivity(scope, vehicle, records) {
  const { logbook, range, formatter } = scope;
  const period = describePeriod(scope);
  if (records.length === 0) return `${joinWords('It has no record', period)}.`;
  const distanceKm = logbook.loadDistances(vehicle, range.startDate)(range);
  const economies = summarizeEconomy(logbook.listEconomyIntervals(vehicle, range)).map(
    ({ average, energyType }) => formatter.formatEconomy(average, energyType),
  );
  return joinWords(
    `It has ${formatCount(records.length, 'record')} ${period || `since ${formatter.formatDate(records.at(-1).date)}`}, for ${formatTotal(records, formatter)}.`,
    distanceKm >= MIN_DISTANCE_KM && `It covered ${formatter.formatDistance(distanceKm)}.`,
    economies.length > 0 && `It averaged ${economies.join(' and ')}.`,
  );
}

function summarizeVehicle(scope, vehicle) {
  const { logbook, formatter } = scope;
  const records = selectRecords(scope);
  const costs = records.filter(({ amountMinor }) => amountMinor !== null);
  const services = records.filter(({ kind }) => kind === 'maintenance').slice(0, MAX_SERVICE_COUNT);
  const serviceBullets = services.map((record) =>
    toBullet(`${formatRecordTitle(record, formatter)}, ${formatter.formatDate(record.date)}`),
  );
  const [nextReminder] = selectReminders({ ...scope, ...ALL_TIME });
  return {
    lines: [
      `The ${getVehicleName(vehicle)} is at ${formatter.formatDistance(logbook.getOdometer(vehicle))}. ${describeActivity(scope, vehicle, records)}`,
      ...listCostBullets(scope, costs, getCategoryLabel),
      ...(services.length > 0 ? ['', 'Latest maintenance:', ...serviceBullets] : []),
      ...(nextReminder ? ['', `Next: ${describeReminder(scope, nextReminder)}`] : []),
    ],
    records: services.length > 0 ? services : records.slice(0, MAX_SERVICE_COUNT),
  };
}

export function answerSummary(scope) {
  const answers = scope.vehicles.map((vehicle) =>
    summarizeVehicle(narrowToVehicle(scope, vehicle), vehicle),
  );
  return joinAnswers(answers, ['']);
}

function describeSpecification(vehicle) {
  const { type, year, fuelType, plate, vin, fiscalPower } = vehicle;
  const facts = { Plate: plate, VIN: vin, 'Fiscal power': fiscalPower && `${fiscalPower} CV` };
  return createTextAnswer(
    joinDetails(
      getVehicleName(vehicle),
      VEHICLE_TYPE_LABELS[type],
      year,
      FUEL_TYPE_LABELS[fuelType],
    ),
    ...Object.entries(facts).map(([label, value]) =>
      toBullet(`${label}: ${value || 'not entered'}`),
    ),
  );
}

export function answerSpecification({ vehicles }) {
  return joinAnswers(vehicles.map(describeSpecification), ['']);
}
