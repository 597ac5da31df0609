import { addDays, getLocalDayEndMs, toIsoTime } from '../../domain/dates.js';
import { roundTo } from '../../domain/numbers.js';
import { EXPENSE_CATEGORIES } from '../../domain/records.js';
import { createRandom } from '../random.mjs';

const RECORDS_PER_DAY = 2;

/** Returns `recordCount` records of a busy vehicle that starts at 0 km, oldest first, up to `endDate`. */
export function generateRecords({ recordCount, endDate, seed = 1 }) {
  const random = createRandom(seed);
  let odometer = 0;
  return Array.from({ length: recordCount }, (_, index) => {
    const date = addDays(endDate, -Math.floor((recordCount - 1 - index) / RECORDS_PER_DAY));
    const common = { date, recordedAt: toIsoTime(getLocalDayEndMs(date)), currency: 'EUR' };
    const amountMinor = random.getInteger(500, 9000);
    if (index % 2 === 1) {
      const category = random.pickItem(EXPENSE_CATEGORIES);
      return index % 20 === 1
        ? { ...common, kind: 'maintenance', amountMinor, odometer, title: `Service ${index}` }
        : { ...common, kind: 'expense', amountMinor, category, notes: `Receipt ${index}` };
    }
    const distanceKm = random.getInteger(300, 500);
    odometer += distanceKm;
    return {
      ...common,
      kind: 'fuel',
      amountMinor,
      odometer,
      quantity: roundTo((distanceKm * random.getNumber(5.5, 6.5)) / 100, 2),
      energyType: 'petrol',
      fullTank: true,
      vendor: `Station ${random.getInteger(1, 12)}`,
    };
  });
}
