import { STARTER_CARDS } from "@/constants/starterCards";

export const STARTER_NAMES = STARTER_CARDS.map((card) => card.en);

export const getCardNames = (app) => app.getDatabase().cards.map((card) => card.nameByLang.en);

export const findCardByName = (app, name) => app.getDatabase().cards.find((card) => card.nameByLang.en === name);

export const listPaths = ({ fileStore }, directory) =>
    [...fileStore.files.keys()].filter((path) => path.startsWith(`${directory}/`)).sort();

export const readFiles = (device, directory) =>
    listPaths(device, directory).map((path) => device.fileStore.files.get(path));

/** Lists the missing media files that the stored value or a snapshot refers to. */
export function listMissingMedia(device) {
    const snapshotPaths = listPaths(device, "snapshots").filter((path) => path.startsWith("snapshots/database-"));
    const texts = [
        device.keyValueStore.values.get("database"),
        ...snapshotPaths.map((path) => device.fileStore.files.get(path)),
    ];
    const referencedPaths = texts.join().match(/(?<=")(media|drafts)\/[^"]+\.\w+(?=")/g) ?? [];
    return referencedPaths.filter((path) => !device.fileStore.files.has(path));
}

export function takeOperationsNamed(app, ...operationNames) {
    return app.takeOperations().filter((operation) => operationNames.includes(operation.split(" ")[0]));
}
