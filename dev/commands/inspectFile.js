import { summarizeEconomy } from '../../domain/economy.js';
import { convertSource } from '../../domain/import/convertSource.js';
import { parseDateCell } from '../../domain/import/dateCells.js';
import { describeRowProblem, ImportError } from '../../domain/import/problems.js';
import { listQuestions } from '../../domain/import/questions.js';
import {
  inspectSpreadsheet,
  readAppExport,
  readMappedSpreadsheet,
} from '../../domain/import/readSource.js';
import { compareRowsByDate, listRowIntervals } from '../../domain/import/summarizeRows.js';
import { listKeysWithOnlyTrips, readTripKm } from '../../domain/import/tripOdometers.js';
import { sumBy } from '../../domain/numbers.js';
import { DEFAULT_PREFERENCES } from '../../domain/preferences.js';
import { openImportFile } from '../../src/services/import/openImportFile';

/** Where fills have only trip distances, the odometer is assumed to start at 0. */
function assumeLastOdometersKm({ entries }, answers) {
  // A row of totals has no date.
  const datedEntries = entries.filter(({ date }) => parseDateCell(date, answers.dateOrder));
  const sumTripsKm = (key) =>
    sumBy(
      datedEntries.filter(({ vehicleKey }) => vehicleKey === key),
      (entry) => readTripKm(entry, answers) ?? 0,
    );
  return new Map(listKeysWithOnlyTrips(entries).map((key) => [key, sumTripsKm(key)]));
}

/** Runs the app's importer on a file, accepting each suggested mapping and answer. */
export async function inspectFile({ name, bytes }, nowMs) {
  const { sheets } = await openImportFile({ name, bytes });
  const source = readAppExport(sheets) ?? readMappedSpreadsheet(sheets, inspectSpreadsheet(sheets));
  if (source.entries.length === 0) throw new ImportError('noRows');
  const { answers, questions } = listQuestions(source, DEFAULT_PREFERENCES);
  const lastOdometersKm = assumeLastOdometersKm(source, answers);
  const getEnergyType = () => 'petrol';
  const rows = convertSource(source, { ...answers, getEnergyType, lastOdometersKm }, nowMs);

  const acceptedRows = rows.filter(({ problem }) => !problem).sort(compareRowsByDate);
  const intervals = listRowIntervals(acceptedRows);
  const economyByIndex = new Map(intervals.map(({ recordId, economy }) => [recordId, economy]));
  const vehicleNames = new Map(source.vehicles.map((vehicle) => [vehicle.key, vehicle.name]));

  return {
    format: source.format,
    records: acceptedRows.map(({ entry, record }, index) => ({
      vehicleName: vehicleNames.get(entry.vehicleKey) || undefined,
      ...record,
      economy: economyByIndex.get(index),
    })),
    rejectedRows: rows
      .filter(({ problem }) => problem)
      .map(({ entry, problem }) => ({
        fileName: sheets.length > 1 ? entry.fileName : undefined,
        rowNumber: entry.rowNumber,
        code: problem.code,
        reason: describeRowProblem(problem),
      })),
    averageEconomy: Object.fromEntries(
      summarizeEconomy(intervals).map(({ energyType, average }) => [energyType, average]),
    ),
    assumptions: {
      ...Object.fromEntries(questions.map((question) => [question.name, answers[question.name]])),
      ...(lastOdometersKm.size > 0 && { startOdometer: 0 }),
    },
  };
}
