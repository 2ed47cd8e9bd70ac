import { truncateText } from "./faultInjector";
import { listPaths } from "./queries";

/** Each function maps the text of a copy to its damaged text, or to null for a lost copy. */
export const DAMAGES = {
    missing: () => null,
    truncated: truncateText,
    invalidCard: (text) => text.replace(/"visualType":"\w+"/, '"visualType":"invalid"'),
    newerVersion: (text) => text.replace('"schemaVersion":1,', '"schemaVersion":999,'),
};

function updateEntry(entries, key, updateText) {
    const text = updateText(entries.get(key) ?? "");
    if (text === null) entries.delete(key);
    else entries.set(key, text);
}

export function damageStoredValue(device, name, updateText) {
    updateEntry(device.keyValueStore.values, name, updateText);
}

export function damageSnapshots(device, name, updateText) {
    const paths = listPaths(device, "snapshots").filter((path) => path.startsWith(`snapshots/${name}-`));
    for (const path of paths) updateEntry(device.fileStore.files, path, updateText);
}

export function damageEveryCopy(device, name, updateText) {
    damageStoredValue(device, name, updateText);
    damageSnapshots(device, name, updateText);
}

/** Makes the recovery files of a newer version readable, as an update of the app would. */
export function simulateAppUpdate(device) {
    for (const path of listPaths(device, "recovery")) {
        updateEntry(device.fileStore.files, path, (text) => text.replace('"schemaVersion":999,', '"schemaVersion":1,'));
    }
}
