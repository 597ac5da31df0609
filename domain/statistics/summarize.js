import { getDistanceInRange } from '../distance.js';
import { getAverageEconomy, summarizeEconomy } from '../economy.js';
import { sumByCurrency } from '../money.js';
import { sumBy } from '../numbers.js';
import { chooseBucketUnit, groupByBucket, listBuckets } from './buckets.js';
import { isPricedFill, sumPricedFills } from './rates.js';
import { splitTripDistance } from './tripDistances.js';

// A "source" holds what one vehicle logged in the range: `{ vehicleId, monthTotals, categoryTotals,
// fills, intervals, trips, timeline }`. Each series has a `total` and one of `values` a bucket.

export const COST_KINDS = ['fuel', 'maintenance', 'expense'];

const collectField = (sources, field) => sources.flatMap((source) => source[field]);
const listDistinct = (items, field) => [...new Set(items.map((item) => item[field]))];
const filterBy = (items, field, value) => items.filter((item) => item[field] === value);
const sumAmounts = (rows) => sumBy(rows, ({ amountMinor }) => amountMinor);
const getDate = ({ date }) => date;

function createSeries(buckets, items, getItemDate, summarize) {
  return {
    total: summarize(items),
    values: groupByBucket(buckets, items, getItemDate).map(summarize),
  };
}

function summarizeCostRows(rows) {
  const kindAmounts = COST_KINDS.map((kind) => [kind, sumAmounts(filterBy(rows, 'kind', kind))]);
  return {
    amountMinor: sumAmounts(rows),
    recordCount: sumBy(rows, ({ recordCount }) => recordCount),
    amountsByKind: Object.fromEntries(kindAmounts),
  };
}

function listCategoryTotals(rows) {
  return listDistinct(rows, 'category')
    .map((category) => ({
      category,
      amountMinor: sumAmounts(filterBy(rows, 'category', category)),
    }))
    .sort((a, b) => b.amountMinor - a.amountMinor);
}

function listPriceSeries(buckets, fills) {
  return listDistinct(fills, 'energyType').map((energyType) => ({
    energyType,
    ...createSeries(buckets, filterBy(fills, 'energyType', energyType), getDate, sumPricedFills),
  }));
}

/** Returns the costs in each currency, the one with the most records first. */
function listCosts(buckets, sources) {
  const rows = collectField(sources, 'monthTotals').filter((row) => row.amountMinor !== null);
  const categoryTotals = collectField(sources, 'categoryTotals');
  const fills = collectField(sources, 'fills').filter(isPricedFill);
  return listDistinct(rows, 'currency')
    .map((currency) => {
      const keepCurrency = (items) => filterBy(items, 'currency', currency);
      return {
        currency,
        ...createSeries(buckets, keepCurrency(rows), ({ month }) => month, summarizeCostRows),
        categories: listCategoryTotals(keepCurrency(categoryTotals)),
        prices: listPriceSeries(buckets, keepCurrency(fills)),
      };
    })
    .sort((a, b) => b.total.recordCount - a.total.recordCount);
}

function listEconomySeries(buckets, { vehicleId, intervals }) {
  return summarizeEconomy(intervals).map((summary) => ({
    vehicleId,
    energyType: summary.energyType,
    ...createSeries(buckets, summary.intervals, getDate, getAverageEconomy),
  }));
}

/** Returns every figure of the Statistics screen for the closed `range`. */
export function summarizeStatistics(sources, range) {
  const unit = chooseBucketUnit(range);
  const buckets = listBuckets(range, unit);
  const sumDistance = (dates) =>
    sumBy(sources, ({ timeline }) => getDistanceInRange(timeline, dates));
  return {
    range,
    unit,
    buckets,
    costs: listCosts(buckets, sources),
    distance: { total: sumDistance(range), values: buckets.map(sumDistance) },
    economies: sources.flatMap((source) => listEconomySeries(buckets, source)),
    trips: createSeries(buckets, collectField(sources, 'trips'), getDate, splitTripDistance),
    vehicles: sources.map(({ vehicleId, monthTotals, timeline }) => ({
      vehicleId,
      totals: sumByCurrency(monthTotals),
      distanceKm: getDistanceInRange(timeline, range),
    })),
  };
}
