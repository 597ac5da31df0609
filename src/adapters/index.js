import { createAppleAuthAdapter } from './appleAuth';
import { createBillingAdapter } from './billing';
import { createDatePickerAdapter } from './datePicker';
import { createDocumentStoreAdapter } from './documentStore';
import { createFilesAdapter } from './files';
import { createGlCanvasAdapter } from './glCanvas';
import { createImagePickerAdapter } from './imagePicker';
import { createLocationAdapter } from './location';
import { createMapViewAdapter } from './mapView';
import { createNetworkAdapter } from './network';
import { createNotificationsAdapter } from './notifications';
import { createPrinterAdapter } from './printer';
import { createSecureStoreAdapter } from './secureStore';
import { createSqliteAdapter } from './sqlite';
import { createSystemAdapters } from './system';

/** Returns everything through which the app reaches the phone and the server at `apiUrl`. */
export function createDeviceAdapters({ apiUrl, termsUrl, privacyUrl }) {
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled');
  return {
    ...createSystemAdapters(),
    transport: { baseURL: apiUrl },
    legalUrls: { terms: termsUrl, privacy: privacyUrl },
    appleAuth: createAppleAuthAdapter(),
    billing: createBillingAdapter(),
    datePicker: createDatePickerAdapter(),
    documentStore: createDocumentStoreAdapter(),
    files: createFilesAdapter(),
    glCanvas: createGlCanvasAdapter(),
    imagePicker: createImagePickerAdapter(),
    location: createLocationAdapter(),
    mapView: createMapViewAdapter(),
    network: createNetworkAdapter(),
    notifications: createNotificationsAdapter(),
    printer: createPrinterAdapter(),
    secureStore: createSecureStoreAdapter(),
    sqlite: createSqliteAdapter(),
  };
}
