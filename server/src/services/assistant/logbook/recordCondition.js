import { and, between, eq, gte, inArray, isNotNull, ne, or, sql } from 'drizzle-orm';
import { toMinorUnits } from '../../../../../domain/money.js';
import { RECORD_KINDS } from '../../../../../domain/records.js';
import { TOPICS } from '../../../assistant/question/topicDefinitions.js';
import { isTopicInText, listTopicPartKeys } from '../../../assistant/question/topics.js';
import { records } from '../../../db/schema/records.js';
import { searchRecords } from './searchRecords.js';

/**
 * @typedef {object} RecordFilter The fields after `range` are optional.
 * @property {object[]} vehicles
 * @property {{ startDate: string, endDate: string }} range
 * @property {string[]} topics As in a Query, like `excludedTopics`, `terms` and `amountBounds`.
 * @property {string} currency That of `amountBounds`.
 * @property {string} requirement A key of REQUIREMENTS.
 */

// The unary plus keeps SQLite off the odometer index where a date range is far more selective.
export const HAS_ODOMETER = sql`+${records.odometer} is not null`;

const REQUIREMENTS = {
  amount: isNotNull(records.amountMinor),
  payment: gte(records.amountMinor, 0),
  odometer: HAS_ODOMETER,
  notes: ne(records.notes, ''),
  fill: eq(records.kind, 'fuel'),
};

// People log parts and fees under either kind.
const TITLED_KINDS = ['maintenance', 'expense'];

/**
 * Naming the kinds, even all of them, lets SQLite seek the dates in the records_kind_date index.
 */
export function matchVehicleKinds(vehicles, kinds = RECORD_KINDS) {
  const vehicleIds = vehicles.map(({ id }) => id);
  return and(inArray(records.vehicleId, vehicleIds), inArray(records.kind, kinds));
}

/** Like `inArray`, with one parameter for any number of `values`. */
const matchValues = (column, values) =>
  sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;

function matchSearchResults(results) {
  const rowIds = results.flatMap((result) => result.rowIds);
  return matchValues(sql`${records}.rowid`, rowIds);
}

function listTopicKinds(topic) {
  const { kind, energyType } = TOPICS[topic];
  if (energyType) return ['fuel'];
  return kind ? [kind] : TITLED_KINDS;
}

/** A record's fields decide; its title does only for parts, and where it has no category. */
function matchTopic(topic, listTitles) {
  const { kind, energyType, category } = TOPICS[topic];
  if (kind) return eq(records.kind, kind);
  if (energyType) return eq(records.energyType, energyType);
  const titles = listTitles().filter((title) => isTopicInText(topic, title));
  const hasTitle = matchValues(records.title, titles);
  if (category) {
    const isUncategorized = sql`coalesce(${records.category}, 'other') = 'other'`;
    return or(
      eq(records.category, category),
      and(eq(records.kind, 'expense'), isUncategorized, hasTitle),
    );
  }
  const hasPart = listTopicPartKeys(topic).map(
    (key) => sql`instr(${records.partIds}, ${JSON.stringify(key)})`,
  );
  return and(inArray(records.kind, TITLED_KINDS), or(hasTitle, ...hasPart));
}

function matchAmountBounds({ min = -Infinity, max = Infinity }, currency) {
  return and(
    eq(records.currency, currency),
    between(records.amountMinor, toMinorUnits(min, currency), toMinorUnits(max, currency)),
  );
}

/** Returns the SQL condition of the RecordFilter `filter`. */
export function createRecordCondition(database, filter) {
  const { vehicles, range, topics = [], excludedTopics = [], terms = [], amountBounds } = filter;
  const matchKinds = (kinds) =>
    and(matchVehicleKinds(vehicles, kinds), between(records.date, range.startDate, range.endDate));

  let titles;
  function listTitles() {
    titles ??= database
      .selectDistinct({ title: records.title })
      .from(records)
      .where(and(matchKinds(TITLED_KINDS), ne(records.title, '')))
      .values()
      .flat();
    return titles;
  }
  const matchTopics = (keys) => or(...keys.map((topic) => matchTopic(topic, listTitles)));

  function matchSubject() {
    if (terms.length === 0) {
      const kinds = topics.length > 0 ? [...new Set(topics.flatMap(listTopicKinds))] : RECORD_KINDS;
      return and(matchKinds(kinds), matchTopics(topics));
    }
    const results = searchRecords(database, matchKinds(RECORD_KINDS), terms);
    if (topics.length === 0) return matchSearchResults(results);
    // With terms, the topic can be half of a name: a "fuel pump" is no fill.
    const namingResults = results.filter(({ text }) =>
      topics.some((topic) => isTopicInText(topic, text)),
    );
    return and(
      matchSearchResults(results),
      or(matchTopics(topics), matchSearchResults(namingResults)),
    );
  }

  return and(
    matchSubject(),
    excludedTopics.length > 0 ? sql`(${matchTopics(excludedTopics)}) is not true` : undefined,
    amountBounds ? matchAmountBounds(amountBounds, filter.currency) : undefined,
    REQUIREMENTS[filter.requirement],
  );
}
