import { listVehicleRows } from '../../db/vehicles';
import { isRefusal } from '../../sync/push';
import { findRegistration } from './documents';
import { getImageUri, getOriginalUri } from './localFiles';

const MAX_OFFLINE_PAGE_COUNT = 10;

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
