import { createSqliteAdapter } from '../src/adapters/sqlite';
import { createSystemAdapters } from '../src/adapters/system';
import { createStandIns } from './standIns';
import { createSecureStoreStandIn } from './standIns/secureStore';
import { createViewStandIns } from './standIns/views';

/** Stand-ins for what a browser lacks. SQLite and the locale are the real adapters. */
export function createAdapters({ apiUrl, isOnline }) {
  const standIns = createStandIns({ apiUrl, isOnline });
  addEventListener('online', () => standIns.network.setOnline(true));
  addEventListener('offline', () => standIns.network.setOnline(false));
  addEventListener('focus', standIns.appState.enterForeground);
  return {
    ...standIns,
    ...createViewStandIns(),
    locale: createSystemAdapters().locale,
    secureStore: createSecureStoreStandIn(localStorage),
    sqlite: createSqliteAdapter(),
  };
}
