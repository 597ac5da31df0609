import { CONNECTOR_TYPES } from '../../../../domain/map/connectors.js';
import { readCsvRows } from '../feeds/feedRows.js';
import { parseTimestampMs } from '../parisTime.js';
import { parseText } from '../values.js';
import { parsePointId } from './chargePointRows.js';

const LAYOUT = {
  columns: {
    pointId: ['id_pdc_itinerance'],
    state: ['etat_pdc'],
    occupancy: ['occupation_pdc'],
    reportedAt: ['horodatage'],
    ccs: ['etat_prise_type_combo_ccs'],
    type2: ['etat_prise_type_2'],
    chademo: ['etat_prise_type_chademo'],
    domestic: ['etat_prise_type_ef'],
  },
  requiredFields: ['pointId', 'state', 'occupancy', 'reportedAt'],
};

const parseKeyword = (value) => parseText(value)?.toLowerCase();

/** A broken point can still be reported as "libre". */
function parseIsAvailable(row) {
  const state = parseKeyword(row.state);
  const occupancy = parseKeyword(row.occupancy);
  if (state === 'hors_service' || occupancy === 'occupe' || occupancy === 'reserve') return false;
  return state === 'en_service' && occupancy === 'libre' ? true : null;
}

function parseStatus(row) {
  return {
    isAvailable: parseIsAvailable(row),
    brokenTypes: CONNECTOR_TYPES.filter((type) => parseKeyword(row[type]) === 'hors_service'),
    reportedAtMs: parseTimestampMs(row.reportedAt),
  };
}

/** Reads the dynamic IRVE feed into a Map of point id to its newest status. */
export async function readAvailability(chunks, report) {
  const statusesById = new Map();
  for await (const row of readCsvRows(chunks, { ...LAYOUT, report })) {
    const id = parsePointId(row.pointId);
    const status = parseStatus(row);
    if (id === null || status.reportedAtMs === null) {
      report.rejectRow(id === null ? 'invalidId' : 'invalidTimestamp');
      continue;
    }
    const previous = statusesById.get(id);
    if (previous) report.rejectRow('duplicateId');
    if (!previous || status.reportedAtMs > previous.reportedAtMs) statusesById.set(id, status);
  }
  return statusesById;
}
