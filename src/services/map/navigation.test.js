import { createOfflineDevice } from '../../../dev/testing/devices';
import { NAVIGATION_APPS } from '../../../domain/map/navigationApps';
import { getMapPreferences, saveMapPreferences } from './mapPreferences';
import { listInstalledNavigationApps, startNavigation } from './navigation';

const POSITION = { lat: 48.1147, lng: -1.6794 };
const findApp = (appId) => NAVIGATION_APPS.find(({ id }) => id === appId);

test.each([
  ['ios', ['apple', 'waze']],
  ['android', ['waze', 'system']],
])('lists only the apps installed on %s', async (platform, expectedIds) => {
  const { account, adapters } = await createOfflineDevice();
  adapters.linking.installedSchemes = ['maps', 'waze', 'geo'];
  const apps = await listInstalledNavigationApps(account, platform);
  expect(apps.map(({ id }) => id)).toEqual(expectedIds);
});

test.each([
  ['apple', 'maps://?daddr=48.114700,-1.679400&dirflg=d'],
  ['waze', 'waze://?ll=48.114700,-1.679400&navigate=yes'],
  ['system', 'geo:48.114700,-1.679400?q=48.114700,-1.679400'],
  [
    'google',
    'https://www.google.com/maps/dir/?api=1&destination=48.114700,-1.679400&travelmode=driving',
  ],
])('opens the link of %s', async (appId, expectedUrl) => {
  const { account, adapters } = await createOfflineDevice();
  await startNavigation(account, findApp(appId), POSITION);
  expect(adapters.linking.openedUrls).toEqual([expectedUrl]);
});

test('remembers the app beside the other preferences', async () => {
  const { account } = await createOfflineDevice();
  await saveMapPreferences(account, { fuel: 'sp98' });
  await startNavigation(account, findApp('waze'), POSITION);
  expect(await getMapPreferences(account)).toEqual({ fuel: 'sp98', navigationAppId: 'waze' });
});
