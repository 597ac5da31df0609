import { convertSource } from '../../domain/import/convertSource';
import { planImport } from '../../domain/import/planImport';
import { suggestTargets } from '../../domain/import/sourceVehicles';
import { isPremium } from '../../domain/plans';
import { getProfile } from '../../src/db/profile';
import {
  createArchive,
  listExportContent,
  shareArchive,
} from '../../src/services/export/exportArchive';
import { commitImport } from '../../src/services/import/commitImport';
import {
  countAddableVehicles,
  createDraft,
  loadExistingData,
  pickImportFile,
  readImportFile,
} from '../../src/services/import/importDraft';
import { listVehicles } from '../../src/services/vehicles';

/** Takes `content` to the preview as the Import screen does, accepting every suggestion. */
export async function previewImport(
  account,
  content,
  { includesDuplicates = false, lastOdometersKm } = {},
) {
  account.adapters.files.queuePickedFile({ name: 'log.csv', content });
  const file = await readImportFile(account, await pickImportFile(account));
  const user = await getProfile(account.db);
  const nowMs = account.adapters.clock.now();
  const draft = createDraft(file, { mapping: file.spreadsheet?.mapping, preferences: user, nowMs });

  const subscription = { isPremium: isPremium(user, nowMs) };
  const vehicles = await listVehicles(account);
  const maxNewCount = countAddableVehicles(vehicles, subscription);
  const targets = suggestTargets(draft.sourceVehicles, vehicles, { maxNewCount });
  const answers = { ...draft.answers, getEnergyType: () => 'petrol', lastOdometersKm };
  const rows = convertSource(draft.source, answers, nowMs);
  const existingData = await loadExistingData(account, vehicles, subscription);
  const plan = planImport({ ...draft, rows }, { targets, includesDuplicates }, existingData);
  return { draft, plan };
}

export async function importContent(account, content, options) {
  const { draft, plan } = await previewImport(account, content, options);
  return commitImport(account, draft, plan, options);
}

/** Exports one vehicle, or all of them, and returns the archive with the `bytes` that were shared. */
export async function exportLogbook(account, vehicleId = null) {
  const archive = await createArchive(account, await listExportContent(account, vehicleId));
  await shareArchive(account, archive);
  return { ...archive, bytes: account.adapters.files.sharedFiles.at(-1).bytes };
}
