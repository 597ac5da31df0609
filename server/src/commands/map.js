import { readFile } from 'node:fs/promises';
import { importProfessionals } from '../services/map/importProfessionals.js';
import { useDatabase } from './useDatabase.js';

function formatRejectedRows(rejectedRows) {
  const causes = rejectedRows.map(({ cause }) => cause);
  const totals = [...new Set(causes)].map(
    (cause) => `${cause}: ${causes.filter((other) => other === cause).length}`,
  );
  return [
    ...rejectedRows.map(({ location, cause, message }) => `${location}: ${cause}: ${message}`),
    `Rejected rows: ${rejectedRows.length}${totals.length > 0 ? ` (${totals.join(', ')})` : ''}`,
  ].join('\n');
}

export const mapCommands = {
  'import-professionals': {
    parameters: ['FILE'],
    description: "Replace the OpenStreetMap (Overpass JSON) or the operator's (CSV) professionals",
    async run({ dataDirectory, clock }, path) {
      const bytes = await readFile(path);
      const { source, importedCount, rejectedRows } = await useDatabase(dataDirectory, (database) =>
        importProfessionals({ database, clock }, bytes),
      );
      const rejections = formatRejectedRows(rejectedRows);
      if (importedCount === 0) {
        throw new Error(`${rejections}\n${path} has no valid row; nothing was changed`);
      }
      return `${rejections}\nImported professionals: ${importedCount} (source: ${source})`;
    },
  },
};
