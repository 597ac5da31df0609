import { findColumns, findTable, joinLines, readRows } from '../tables.js';
import { findCostType, toCostKind } from '../vocabulary.js';

const COLUMNS = {
  date: /^date$/,
  odometer: /^odometer$/,
  quantity: /^fuelconsumed$/,
  total: /^cost$/,
  fullTank: /^isfilltofull$/,
  missedFill: /^missedfuelup$/,
  title: /^description$/,
  notes: /^notes$/,
  tags: /^tags$/,
};

// LubeLogger writes one file a record type, and only the header tells which. The first match wins.
const FILE_TYPES = [
  { patterns: [COLUMNS.quantity], getKind: () => ({ kind: 'fuel' }) },
  { patterns: [/^initialodometer$/], getKind: () => ({ kind: 'odometer' }) },
  {
    patterns: [COLUMNS.title, COLUMNS.total, COLUMNS.tags, COLUMNS.odometer],
    getKind: () => ({ kind: 'maintenance' }),
  },
  {
    patterns: [COLUMNS.title, COLUMNS.total, COLUMNS.tags],
    getKind: ({ title }) => toCostKind(findCostType(title) ?? 'tax'),
  },
];

const EXTRA_FIELD_PREFIX = /^extrafield_/i;

function describeExtraFields(labels, cells) {
  return labels.map(
    (label, index) =>
      EXTRA_FIELD_PREFIX.test(label) &&
      cells[index] &&
      `${label.replace(EXTRA_FIELD_PREFIX, '')}: ${cells[index]}`,
  );
}

export function readLubeLogger({ rows }) {
  for (const { patterns, getKind } of FILE_TYPES) {
    const table = findTable(rows, [COLUMNS.date, ...patterns]);
    if (!table) continue;
    const entries = readRows(table, findColumns(table, COLUMNS)).map((row, index) => ({
      ...row,
      ...getKind(row),
      notes: joinLines(
        row.notes,
        row.tags && `Tags: ${row.tags}`,
        ...describeExtraFields(table.labels, table.rows[index].cells),
      ),
    }));
    return { entries };
  }
  return null;
}
