import * as z from "zod/mini";
import { logFailure } from "@/services/logger";
import type { FileStore } from "@/services/types";
import { writeFileAtomically } from "./files";
import type { StorageServices } from "./types";

const LIST_PREFIX = "protected-media-";

const pathsSchema = z.array(z.string());

/** Returns null when `text` is not a list of paths. */
function parsePaths(text: string | null): Set<string> | null {
    try {
        return new Set(pathsSchema.parse(JSON.parse(text ?? "")));
    } catch (error) {
        logFailure("parsePaths", error);
        return null;
    }
}

/** Resolves to those of `mediaPaths` that no list protects. A damaged list protects every file. */
export async function filterUnprotectedMedia(fileStore: FileStore, mediaPaths: string[]): Promise<string[]> {
    const recoveryPaths = await fileStore.listFiles("recovery");
    let unprotectedPaths = mediaPaths;
    for (const listPath of recoveryPaths.filter((path) => path.startsWith(`recovery/${LIST_PREFIX}`))) {
        const protectedPaths = parsePaths(await fileStore.readText(listPath));
        if (!protectedPaths) return [];
        unprotectedPaths = unprotectedPaths.filter((path) => !protectedPaths.has(path));
    }
    return unprotectedPaths;
}

/** Exempts the present media files from orphan deletion, because an unusable copy may refer to them. */
export async function protectMedia({ fileStore, crypto }: StorageServices): Promise<void> {
    const paths = await filterUnprotectedMedia(fileStore, await fileStore.listFiles("media"));
    if (paths.length === 0) return;
    const fileName = `${LIST_PREFIX}${crypto.createUuid()}.json`;
    await writeFileAtomically(fileStore, "recovery", fileName, JSON.stringify(paths));
}
