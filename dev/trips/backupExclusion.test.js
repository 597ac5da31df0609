import { execFileSync } from 'node:child_process';

import withDatabaseBackupExclusion from '../../plugins/withDatabaseBackupExclusion';

// The file that `expo prebuild` starts from.
const APP_DELEGATE = execFileSync(
  'tar',
  ['-xzOf', 'node_modules/expo/template.tgz', 'package/ios/HelloWorld/AppDelegate.swift'],
  { encoding: 'utf8' },
);

async function applyPlugin(contents) {
  const config = withDatabaseBackupExclusion({ name: 'Kilomark', slug: 'kilomark' });
  const result = await config.mods.ios.appDelegate({ modResults: { contents }, modRequest: {} });
  return result.modResults.contents;
}

test('the app delegate sets the exclusion once, however often the plugin runs', async () => {
  const source = await applyPlugin(await applyPlugin(APP_DELEGATE));
  expect(source.match(/isExcludedFromBackup = true/g)).toHaveLength(1);
});

test('the build fails when the app delegate cannot take the exclusion', async () => {
  await expect(applyPlugin('class AppDelegate {}')).rejects.toThrow(/AppDelegate.swift lacks/);
});
