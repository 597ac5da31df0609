const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH_RETURN =
  'return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

// expo-sqlite keeps every database in Documents/SQLite. The flag covers a directory's contents.
const EXCLUSION_CODE = `// Trip routes must not reach iCloud or a computer's backup.
    do {
      var databaseDirectory = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Cannot exclude Documents/SQLite from backups: %@", error.localizedDescription)
    }

    `;

function addBackupExclusion(appDelegateSource) {
  if (appDelegateSource.includes(EXCLUSION_CODE)) return appDelegateSource;
  if (!appDelegateSource.includes(LAUNCH_RETURN)) {
    throw new Error(`withDatabaseBackupExclusion: AppDelegate.swift lacks "${LAUNCH_RETURN}"`);
  }
  return appDelegateSource.replace(LAUNCH_RETURN, EXCLUSION_CODE + LAUNCH_RETURN);
}

/** Excludes the databases from iOS backups at each launch. Expo has no API for this. */
module.exports = function withDatabaseBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = addBackupExclusion(modConfig.modResults.contents);
    return modConfig;
  });
};
