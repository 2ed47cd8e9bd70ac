import fs from "node:fs/promises";
import path from "node:path";
import { withAndroidManifest, withDangerousMod, withPlugins, type ConfigPlugin } from "expo/config-plugins";

const STORAGE_PERMISSION = "android.permission.WRITE_EXTERNAL_STORAGE";

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

/** `blockedPermissions` would also apply to debug builds, which load their bundle over the network. */
const withOfflineRelease: ConfigPlugin = (config) =>
    withDangerousMod(config, [
        "android",
        async (modConfig) => {
            const releaseDirectory = path.join(modConfig.modRequest.platformProjectRoot, "app/src/release");
            await fs.mkdir(releaseDirectory, { recursive: true });
            await fs.writeFile(path.join(releaseDirectory, "AndroidManifest.xml"), RELEASE_MANIFEST);
            return modConfig;
        },
    ]);

/** expo-image-picker's camera requires the storage permission up to Android 9 (API 28) only. */
const withLegacyStoragePermission: ConfigPlugin = (config) =>
    withAndroidManifest(config, (modConfig) => {
        const permissions = modConfig.modResults.manifest["uses-permission"];
        const permission = permissions?.find((element) => element.$["android:name"] === STORAGE_PERMISSION);
        if (!permission) throw new Error(`AndroidManifest.xml does not declare ${STORAGE_PERMISSION}`);
        Object.assign(permission.$, { "android:maxSdkVersion": "28", "tools:replace": "android:maxSdkVersion" });
        return modConfig;
    });

const withAndroidPermissionLimits: ConfigPlugin = (config) =>
    withPlugins(config, [withOfflineRelease, withLegacyStoragePermission]);

export default withAndroidPermissionLimits;
