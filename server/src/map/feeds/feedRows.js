import { pipeline } from 'node:stream';
import { parse } from 'csv-parse';

/** Counts the rows of one feed and, by cause, those that its reader rejects. */
export function createRowReport() {
  const counts = { rowCount: 0, rejectedCounts: {} };
  return {
    counts,
    countRow() {
      counts.rowCount += 1;
    },
    rejectRow(cause) {
      counts.rejectedCounts[cause] = (counts.rejectedCounts[cause] ?? 0) + 1;
    },
  };
}

function findColumnIndexes(header, columns, requiredFields) {
  const indexes = Object.entries(columns).map(([field, names]) => [
    field,
    header.findIndex((name) => names.includes(name.trim())),
  ]);
  for (const [field, index] of indexes) {
    if (index < 0 && requiredFields.includes(field)) {
      throw new Error(`Feed header lacks the column ${columns[field].join(' or ')}`);
    }
  }
  return indexes;
}

/**
 * Yields the rows of the CSV in `chunks` as objects with the keys of `columns`, which maps each
 * field to its accepted header names. A field without a column is undefined.
 */
export async function* readCsvRows(chunks, { delimiter = ',', columns, requiredFields, report }) {
  const parser = parse({
    delimiter,
    bom: true,
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
  });
  // pipeline destroys the parser with any error, which the loop below then throws.
  pipeline(chunks, parser, () => {});

  let header;
  let columnIndexes;
  for await (const cells of parser) {
    if (!header) {
      header = cells;
      columnIndexes = findColumnIndexes(header, columns, requiredFields);
      continue;
    }
    report.countRow();
    if (cells.length === header.length) {
      yield Object.fromEntries(columnIndexes.map(([field, index]) => [field, cells[index]]));
    } else {
      report.rejectRow('invalidColumnCount');
    }
  }
}
