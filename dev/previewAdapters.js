import { createSqliteAdapter } from '../src/adapters/sqlite';
import { createSystemAdapters } from '../src/adapters/system';
import { createStandIns } from './standIns';
import { createSecureStoreStandIn } from './standIns/secureStore';
import { createViewStandIns } from './standIns/views';

/** Lets a stand-in's state survive a reload, as the phone's permissions and notifications do. */
function persistStore(key, store) {
  store.setState(JSON.parse(localStorage.getItem(key)) ?? {});
  store.subscribe((state) => localStorage.setItem(key, JSON.stringify(state)));
}

/** Stand-ins for what a browser lacks. SQLite and the locale are the real adapters. */
export function createAdapters(settings) {
  const standIns = createStandIns(settings);
  persistStore('location', standIns.location.store);
  persistStore('notifications', standIns.notifications.store);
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
