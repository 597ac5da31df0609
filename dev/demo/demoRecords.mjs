import { addDays, getLocalDayStartMs, toIsoTime } from '../../domain/dates.js';
import { roundTo } from '../../domain/numbers.js';
import { createRandom } from '../random.mjs';

export const HISTORY_DAY_COUNT = 730;
const MORNING_MS = 9 * 3_600_000;

/** Returns the odometer `daysAgo` days back, with a weekly and a seasonal rhythm. */
export function getOdometer({ odometer, kmPerDay }, daysAgo) {
  const drivenDays = daysAgo + 2 * Math.sin(daysAgo / 9) + 12 * Math.sin(daysAgo / 58);
  return Math.round(odometer - kmPerDay * drivenDays);
}

function createRecord(today, daysAgo, fields) {
  const date = addDays(today, -daysAgo);
  const recordedAt = toIsoTime(getLocalDayStartMs(date) + MORNING_MS);
  return { date, recordedAt, createdAt: recordedAt, currency: 'EUR', ...fields };
}

function createFills(profile, today, random) {
  const { energyType, economy, unitPrice, daysPerFill, stations } = profile.fills;
  const fills = [];
  let previousDaysAgo = HISTORY_DAY_COUNT;
  let missingQuantity = 0;
  for (let index = Math.floor(HISTORY_DAY_COUNT / daysPerFill) - 1; index >= 0; index -= 1) {
    const daysAgo = index * daysPerFill + 1 + (index === 0 ? 0 : random.getInteger(0, 3));
    const distanceKm = getOdometer(profile, daysAgo) - getOdometer(profile, previousDaysAgo);
    const seasonFactor = 1 + 0.05 * Math.cos((2 * Math.PI * daysAgo) / 365);
    missingQuantity += (distanceKm * economy * seasonFactor * random.getNumber(0.95, 1.05)) / 100;
    const fullTank = index % 11 !== 2;
    const quantity = roundTo(missingQuantity * (fullTank ? 1 : 0.7), 2);
    const price = unitPrice * (1 + 0.05 * Math.sin(daysAgo / 90)) * random.getNumber(0.98, 1.02);
    fills.push(
      createRecord(today, daysAgo, {
        kind: 'fuel',
        odometer: getOdometer(profile, daysAgo),
        amountMinor: Math.round(100 * quantity * price),
        quantity,
        energyType,
        fullTank,
        vendor: random.pickItem(stations),
      }),
    );
    missingQuantity -= quantity;
    previousDaysAgo = daysAgo;
  }
  return fills;
}

const OCCASIONAL_EXPENSES = [
  { category: 'tolls', vendor: 'Péage de Villefranche', minAmount: 640, maxAmount: 3400 },
  { category: 'parking', vendor: 'Parking Bellecour', minAmount: 350, maxAmount: 1800 },
  { category: 'wash', vendor: 'Lavage du Rhône', minAmount: 800, maxAmount: 1500 },
];

function createExpenses(today, random) {
  const expenses = [];
  for (let daysAgo = 6; daysAgo < HISTORY_DAY_COUNT; daysAgo += random.getInteger(12, 30)) {
    const { minAmount, maxAmount, ...fields } = random.pickItem(OCCASIONAL_EXPENSES);
    const amountMinor = random.getInteger(minAmount / 10, maxAmount / 10) * 10;
    expenses.push(createRecord(today, daysAgo, { kind: 'expense', amountMinor, ...fields }));
  }
  return expenses;
}

/** Returns two years of fills, services and expenses for one of the demo vehicles' profiles. */
export function createDemoRecords(profile, today) {
  const random = createRandom(profile.odometer);
  const services = profile.services.map(({ daysAgo, ...fields }) =>
    createRecord(today, daysAgo, {
      kind: 'maintenance',
      odometer: getOdometer(profile, daysAgo),
      ...fields,
    }),
  );
  return [...createFills(profile, today, random), ...services, ...createExpenses(today, random)];
}
