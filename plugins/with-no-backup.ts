import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  XML,
} from "expo/config-plugins";

const EXCLUDE_ALL = {
  exclude: ["root", "file", "database", "sharedpref", "external"].map((domain) => ({
    $: { domain, path: "." },
  })),
};

/** Android 12 and later read the first, and transfer to a new device despite `allowBackup`. */
const RULE_FILES = {
  data_extraction_rules: {
    "data-extraction-rules": { "cloud-backup": EXCLUDE_ALL, "device-transfer": EXCLUDE_ALL },
  },
  backup_rules: { "full-backup-content": EXCLUDE_ALL },
};

const LAUNCH_OPENING = /didFinishLaunchingWithOptions launchOptions:[^{]*-> Bool \{\n/;

// expo-sqlite keeps its databases in Documents/SQLite, and a folder's flag covers what is in it.
const EXCLUSION = `    do {
      var databases = URL.documentsDirectory.appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databases, withIntermediateDirectories: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try databases.setResourceValues(values)
    } catch {
      NSLog("The database could not be kept out of backups: %@", error.localizedDescription)
    }

`;

/** Makes the exclusion the first thing that a launch does, before any database is opened. */
export function excludeDatabasesAtLaunch(appDelegate: string): string {
  if (appDelegate.includes(EXCLUSION)) return appDelegate;
  if (!LAUNCH_OPENING.test(appDelegate)) {
    throw new Error(
      "AppDelegate.swift has no didFinishLaunchingWithOptions to patch, so the database would " +
        "go to iCloud. Fit plugins/with-no-backup.ts to the new template.",
    );
  }
  return appDelegate.replace(LAUNCH_OPENING, (opening) => opening + EXCLUSION);
}

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const resources = await AndroidConfig.Paths.getResourceFolderAsync(
        mod.modRequest.projectRoot,
      );
      for (const [name, xml] of Object.entries(RULE_FILES)) {
        await XML.writeXMLAsync({ path: `${resources}/xml/${name}.xml`, xml });
      }
      return mod;
    },
  ]);

const withRulesInManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      "android:dataExtractionRules": "@xml/data_extraction_rules",
      "android:fullBackupContent": "@xml/backup_rules",
    });
    return mod;
  });

/** Keeps the app's data out of cloud backups and transfers to another device. */
const withNoBackup: ConfigPlugin = (config) =>
  withAppDelegate(withRulesInManifest(withRuleFiles(config)), (mod) => {
    mod.modResults.contents = excludeDatabasesAtLaunch(mod.modResults.contents);
    return mod;
  });

export default withNoBackup;
