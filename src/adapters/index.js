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

function requireSetting(name, value) {
  if (!value) throw new Error(`${name} was not set when the app was bundled`);
  return value;
}

/** Returns everything through which the app reaches the phone and the server at `apiUrl`. */
export function createDeviceAdapters({ apiUrl, termsUrl, privacyUrl }) {
  return {
    ...createSystemAdapters(),
    transport: { baseURL: requireSetting('EXPO_PUBLIC_API_URL', apiUrl) },
    legalUrls: {
      terms: requireSetting('EXPO_PUBLIC_TERMS_URL', termsUrl),
      privacy: requireSetting('EXPO_PUBLIC_PRIVACY_URL', privacyUrl),
    },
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
