import { hasPermission } from '../../../domain/roles';
import { listAllDocuments } from '../../db/documents';
import { queueUploads } from '../../db/documentUploads';
import { getLocalValue, setLocalValue } from '../../db/localValues';
import { findVehicleRow, listVehicleRows } from '../../db/vehicles';
import { getServerIdentity } from '../../sync/epoch';
import { isRefusal } from '../../sync/push';
import { findRegistration } from './documents';
import { findOriginalUri, getImageUri, getOriginalUri } from './localFiles';

const MAX_OFFLINE_PAGE_COUNT = 10;
const UPLOADED_EPOCH_KEY = 'documentsEpoch';

async function downloadForOfflineUse(account, document) {
  if (document.pageCount === null) await getOriginalUri(account, document);
  const pageCount = Math.min(document.pageCount ?? 0, MAX_OFFLINE_PAGE_COUNT);
  for (let page = 1; page <= pageCount; page += 1) await getImageUri(account, document, page);
  await getImageUri(account, document, 'thumbnail');
}

/** Stores each vehicle's registration on the phone, so that it opens at a roadside check. */
export async function downloadRegistrations(account) {
  for (const vehicle of await listVehicleRows(account.db)) {
    const registration = await findRegistration(account, vehicle);
    if (!registration || registration.isPending) continue;
    await downloadForOfflineUse(account, registration).catch((error) => {
      // The next sync removes a document that was deleted or is no longer shared.
      if (!isRefusal(error.status)) throw error;
    });
  }
}

/** Includes the documents of a vehicle that waits in the "Not saved" list, and so has no row. */
async function listRestorableDocuments(account) {
  const restorableDocuments = [];
  for (const document of await listAllDocuments(account.db)) {
    const vehicle = await findVehicleRow(account.db, document.vehicleId);
    if (vehicle && !hasPermission(vehicle.role, 'write')) continue;
    if (await findOriginalUri(account, document)) restorableDocuments.push(document);
  }
  return restorableDocuments;
}

/** After the server was restored from a backup, queues every file that the phone holds. */
export async function queueUploadsAfterRestore(account) {
  const { epoch } = await getServerIdentity(account.db);
  const uploadedEpoch = await getLocalValue(account.db, UPLOADED_EPOCH_KEY);
  if (uploadedEpoch === epoch) return;

  const documents = uploadedEpoch === null ? [] : await listRestorableDocuments(account);
  await account.database.write(async (db) => {
    await queueUploads(
      db,
      documents.map((document) => ({
        id: document.id,
        document,
        isFileSent: false,
        errorCode: null,
      })),
    );
    await setLocalValue(db, UPLOADED_EPOCH_KEY, epoch);
  });
}
