import { withAppDelegate, type ConfigPlugin } from "expo/config-plugins";
import type { StorageDirectory } from "../services/types";

/** A record, so that a new `StorageDirectory` is a type error until it is listed here. */
const EXCLUDED_DIRECTORIES: Record<StorageDirectory, true> = {
    media: true,
    drafts: true,
    snapshots: true,
    recovery: true,
};

const FIRST_LAUNCH_STATEMENT = "let delegate = ReactNativeDelegate()";
const FUNCTION_NAME = "excludeStoredFilesFromBackup";

const FUNCTION_SOURCE = `
private func ${FUNCTION_NAME}() {
  let documentsURL = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
  var resourceValues = URLResourceValues()
  resourceValues.isExcludedFromBackup = true

  for directoryName in ${JSON.stringify(Object.keys(EXCLUDED_DIRECTORIES))} {
    var directoryURL = documentsURL.appendingPathComponent(directoryName, isDirectory: true)
    do {
      try FileManager.default.createDirectory(at: directoryURL, withIntermediateDirectories: true)
      try directoryURL.setResourceValues(resourceValues)
    } catch {
      NSLog("Cannot exclude %@ from backup: %@", directoryName, error.localizedDescription)
    }
  }
}
`;

/**
 * Excludes the file store from iCloud backup at every launch; expo-file-system has no API for it.
 * AsyncStorage excludes its own directory.
 */
const withIosBackupExclusion: ConfigPlugin = (config) =>
    withAppDelegate(config, (modConfig) => {
        const source = modConfig.modResults.contents;
        if (source.includes(FUNCTION_NAME)) return modConfig;
        if (!source.includes(FIRST_LAUNCH_STATEMENT)) {
            throw new Error(`AppDelegate.swift does not contain "${FIRST_LAUNCH_STATEMENT}"`);
        }

        const launchStatements = `${FUNCTION_NAME}()\n\n    ${FIRST_LAUNCH_STATEMENT}`;
        modConfig.modResults.contents = source.replace(FIRST_LAUNCH_STATEMENT, launchStatements) + FUNCTION_SOURCE;
        return modConfig;
    });

export default withIosBackupExclusion;
