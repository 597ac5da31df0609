import { countDaysBetween } from '../../../../domain/dates.js';
import { formatDuration } from '../../../../domain/formatting/reminders.js';
import { getVehicleName } from '../../../../domain/vehicles.js';
import { findGrouping, listGroupLines, listGroupRows } from './grouping.js';
import { answerNoMatch } from './noMatch.js';
import { narrowToRows, narrowToVehicle, selectRecords } from './scope.js';
import { describeTimeAverage } from './timeAverage.js';
import { countRecords, describeMatches, joinWords, toBullet } from './wording.js';

function summarizeCount(totals) {
  const value = countRecords(totals);
  return { value, text: `${value}` };
}

export function answerCount(scope) {
  const selection = selectRecords(scope);
  const grouping = findGrouping(scope);
  const totals = selection.listTotals(grouping);
  if (totals.length === 0) return answerNoMatch(scope);

  const formatShare = (divisor) => scope.formatter.formatNumber(countRecords(totals) / divisor, 1);
  const rows = listGroupRows(scope, totals, grouping ?? 'vehicle', summarizeCount);
  return {
    lines: [
      joinWords(
        describeMatches(narrowToRows(scope, totals), totals),
        describeTimeAverage(scope, formatShare),
      ),
      ...(rows.length > 1 ? listGroupLines(scope, rows) : []),
    ],
    recordIds: selection.listCitedIds(),
  };
}

function describeFrequency(scope, recordCount) {
  const { formatDate, formatDistance } = scope.formatter;
  const selection = selectRecords(scope);
  const [latest] = selection.listLatest(1);
  if (recordCount === 1) return `only once, on ${formatDate(latest.date)}`;

  const [earliest] = selection.listEarliest(1);
  const gapCount = recordCount - 1;
  const dayCount = Math.round(countDaysBetween(earliest.date, latest.date) / gapCount);
  const hasReadings =
    latest.odometer !== null && earliest.odometer !== null && latest.odometer > earliest.odometer;
  const distance =
    hasReadings && `or ${formatDistance((latest.odometer - earliest.odometer) / gapCount)}`;
  return joinWords(`every ${formatDuration(dayCount)}`, distance, 'on average');
}

export function answerFrequency(fullScope) {
  const selection = selectRecords(fullScope);
  const totals = selection.listTotals();
  if (totals.length === 0) return answerNoMatch(fullScope);

  const scope = narrowToRows(fullScope, totals);
  const bullets = scope.vehicles.map((vehicle) => {
    const recordCount = countRecords(totals.filter(({ vehicleId }) => vehicleId === vehicle.id));
    const frequency = describeFrequency(narrowToVehicle(scope, vehicle), recordCount);
    return toBullet(`${getVehicleName(vehicle)}: ${frequency}`);
  });
  return {
    lines: [describeMatches(scope, totals), ...bullets],
    recordIds: selection.listCitedIds(),
  };
}
