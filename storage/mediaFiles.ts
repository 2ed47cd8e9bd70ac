import { getMediaPaths } from "@/models/card";
import type { Database } from "@/models/database";
import type { FileStore } from "@/services/types";
import { deleteFiles } from "./files";
import { filterUnprotectedMedia } from "./protectedMedia";
import type { StoredDocument } from "./storedDocument";
import type { DocumentState } from "./types";

/** Names and deletes the files in `media/`. The caller holds the mutex during every call. */
export function createMediaFiles(
    fileStore: FileStore,
    document: StoredDocument<Database>,
    state: DocumentState<Database>,
) {
    /** The candidates for orphan deletion. They spare a save the listing of thousands of files. */
    let knownPaths = new Set<string>();

    function trackPaths(paths: string[]): void {
        for (const path of paths) knownPaths.add(path);
    }

    async function deleteOrphanedMedia(): Promise<void> {
        const storedDatabase = document.getStoredData();
        if (!storedDatabase) return;

        const cards = new Set([...storedDatabase.cards, ...state.getState().cards]);
        const referencedPaths = new Set([...cards].flatMap(getMediaPaths));
        const unreferencedPaths = [...knownPaths].filter((path) => !referencedPaths.has(path));
        if (unreferencedPaths.length === 0) return;

        const orphanedPaths = await filterUnprotectedMedia(fileStore, unreferencedPaths);
        if (orphanedPaths.length > 0) {
            // An older snapshot can refer to the orphans.
            await document.replaceSnapshots();
            await deleteFiles(fileStore, orphanedPaths);
        }
        knownPaths = referencedPaths;
    }

    return {
        deleteOrphanedMedia,
        trackReferencedMedia: () => trackPaths(state.getState().cards.flatMap(getMediaPaths)),

        /** Also deletes the orphans that an interrupted launch left. */
        async scanForOrphanedMedia(): Promise<void> {
            trackPaths(await fileStore.listFiles("media"));
            await deleteOrphanedMedia();
        },

        /** Returns an unused `media/<cardId>-<timestamp>.<extension>`. */
        reserveMediaPath(cardId: string, extension: string): string {
            const getPath = (timestamp: number) => `media/${cardId}-${timestamp}.${extension}`;
            let timestamp = Date.now();
            while (knownPaths.has(getPath(timestamp))) timestamp += 1;
            knownPaths.add(getPath(timestamp));
            return getPath(timestamp);
        },
    };
}
