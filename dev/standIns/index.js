import { v4 as createId } from 'uuid';

import { createAppStateStandIn } from './appState';
import { createBillingStandIn } from './billing';
import { createClockStandIn } from './clock';
import { createDocumentStoreStandIn } from './documentStore';
import { createFilesStandIn } from './files';
import { createImagePickerStandIn } from './imagePicker';
import { createLinkingStandIn } from './linking';
import { createLocationStandIn } from './location';
import { createNetworkStandIn } from './network';
import { createNotificationsStandIn } from './notifications';
import { createPrinterStandIn } from './printer';
import { createSecureStoreStandIn } from './secureStore';

const LOCALE = { languageTag: 'en-GB', regionCode: 'IE', currencyCode: 'EUR' };

/** The stand-ins that import no React Native, and so also run in Node. `sqlite` is the caller's. */
export function createStandIns({ apiUrl, termsUrl, privacyUrl, isOnline }) {
  return {
    ...createNetworkStandIn({ apiUrl, isOnline }),
    appState: createAppStateStandIn(),
    billing: createBillingStandIn(),
    clock: createClockStandIn(),
    documentStore: createDocumentStoreStandIn(),
    files: createFilesStandIn(),
    haptics: { signalSuccess: async () => {} },
    ids: { createId: () => createId() },
    imagePicker: createImagePickerStandIn(),
    legalUrls: { terms: termsUrl, privacy: privacyUrl },
    linking: createLinkingStandIn(),
    locale: { getLocale: () => LOCALE },
    location: createLocationStandIn(),
    notifications: createNotificationsStandIn(),
    printer: createPrinterStandIn(),
    secureStore: createSecureStoreStandIn(),
  };
}
