import { getNavigationUrl, NAVIGATION_APPS } from '../../../domain/map/navigationApps';
import { saveMapPreferences } from './mapPreferences';

/** `platform` is 'ios' or 'android'. */
export async function listInstalledNavigationApps({ adapters }, platform) {
  const candidates = NAVIGATION_APPS.filter(({ schemes }) => schemes[platform]);
  const results = await Promise.all(
    candidates.map(({ schemes }) => adapters.linking.canOpenUrl(`${schemes[platform]}://`)),
  );
  return candidates.filter((app, index) => results[index]);
}

/** Opens directions to `position` in `app`, which becomes the preferred one. */
export async function startNavigation(account, app, position) {
  await account.adapters.linking.openUrl(getNavigationUrl(app, position));
  await saveMapPreferences(account, { navigationAppId: app.id });
}
