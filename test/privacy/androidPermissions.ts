import fs from "node:fs";
import path from "node:path";
import packageLock from "@/package-lock.json";
import { REPOSITORY_ROOT } from "./nativeProject";

function readLibraryManifests() {
    return Object.keys(packageLock.packages)
        .map((packagePath) => path.join(REPOSITORY_ROOT, packagePath, "android/src/main/AndroidManifest.xml"))
        .filter((manifestPath) => fs.existsSync(manifestPath))
        .map((manifestPath) => fs.readFileSync(manifestPath, "utf8"));
}

function getPermissionName(element) {
    return element.match(/android:name="(?:android\.permission\.)?([^"]+)"/)[1];
}

/** Lists the permissions that remain when `appManifests` are merged with the manifest of every npm package. */
export function getMergedPermissions(appManifests) {
    const elements = [...appManifests, ...readLibraryManifests()].join("\n").match(/<uses-permission[^>]*>/g);
    const removedNames = elements.filter((element) => element.includes('tools:node="remove"')).map(getPermissionName);
    return [...new Set(elements.map(getPermissionName))].filter((name) => !removedNames.includes(name)).sort();
}
