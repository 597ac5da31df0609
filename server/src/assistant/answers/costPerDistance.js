import { sumByCurrency } from '../../../../domain/money.js';
import { sumBy } from '../../../../domain/numbers.js';
import { MIN_DISTANCE_KM } from '../../../../domain/statistics/rates.js';
import { getVehicleName } from '../../../../domain/vehicles.js';
import { answerNoMatch } from './noMatch.js';
import { narrowToRows, selectRecords } from './scope.js';
import {
  describeCostSubject,
  describeFilters,
  formatTotal,
  joinWords,
  toBullet,
} from './wording.js';

function describeRate({ formatter }, totals, distanceKm) {
  if (distanceKm < MIN_DISTANCE_KM) return 'unknown, as no distance was logged';
  const rates = sumByCurrency(totals).map((total) =>
    formatter.formatCostPerDistance({ ...total, distanceKm }),
  );
  return `${rates.join(' + ')} per ${formatter.distanceSymbol} (${formatTotal(totals, formatter)} over ${formatter.formatDistance(distanceKm)})`;
}

/**
 * Counts the distance of only the vehicles with such a cost: petrol is not spread over an EV's km.
 */
export function answerCostPerDistance(fullScope) {
  const selection = selectRecords(fullScope, 'amount');
  const totals = selection.listTotals();
  if (totals.length === 0) return answerNoMatch(fullScope);

  const scope = narrowToRows(fullScope, totals);
  const { logbook, vehicles, range } = scope;
  const distancesKm = vehicles.flatMap((vehicle) => logbook.listDistances(vehicle, [range]));
  const bullets = vehicles.map((vehicle, index) => {
    const vehicleTotals = totals.filter(({ vehicleId }) => vehicleId === vehicle.id);
    const rate = describeRate(scope, vehicleTotals, distancesKm[index]);
    return toBullet(`${getVehicleName(vehicle)}: ${rate}`);
  });
  const subject = joinWords('Spending', describeCostSubject(scope), describeFilters(scope));
  const rate = describeRate(scope, totals, sumBy(distancesKm, Number));
  return {
    lines: [`${subject}: ${rate}.`, ...(bullets.length > 1 ? bullets : [])],
    recordIds: selection.listCitedIds(),
  };
}
