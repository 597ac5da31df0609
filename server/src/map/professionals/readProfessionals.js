import { readOperatorCsv } from './readOperatorCsv.js';
import { readOverpassExtract } from './readOverpassExtract.js';

/**
 * Reads UTF-8 `bytes` as an Overpass JSON extract or as the operator's CSV.
 * Returns `{ source, professionals, rejectedRows: [{ location, cause, message }] }`.
 */
export function readProfessionals(bytes) {
  const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  const source = /^\s*\{/.test(text) ? 'osm' : 'operator';
  const results = source === 'osm' ? readOverpassExtract(text) : readOperatorCsv(text);

  const professionalsById = new Map();
  const rejectedRows = [];
  for (const { professional, ...row } of results) {
    if (!professional) {
      rejectedRows.push(row);
    } else if (professionalsById.has(professional.id)) {
      const message = `id "${professional.id}" repeats an earlier row`;
      rejectedRows.push({ ...row, cause: 'duplicateId', message });
    } else {
      professionalsById.set(professional.id, professional);
    }
  }
  return { source, professionals: [...professionalsById.values()], rejectedRows };
}
