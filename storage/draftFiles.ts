import { getMediaPaths, type CardContent } from "@/models/card";
import { logRejection } from "@/services/logger";
import type { FileStore } from "@/services/types";
import { getExtension, getStagingPath } from "./files";

export const PENDING_DRAFT_PATH = "drafts/pending.json";

export type DraftCard = CardContent & { id: string };

/** Replaces the draft paths in `content` with the paths of the moved files. */
export type ResolvePaths = <Content extends CardContent>(content: Content) => Content;

export type ApplyDrafts = (resolvePaths: ResolvePaths) => boolean;

export function isDraftPath(path: string): boolean {
    return path.startsWith("drafts/");
}

/** Call it at launch, before an editor can create a draft file. A pending draft keeps every file. */
export async function listStaleDraftFiles(fileStore: FileStore): Promise<string[]> {
    const paths = await fileStore.listFiles("drafts");
    return paths.includes(PENDING_DRAFT_PATH) ? [] : paths;
}

/** The previous draft is deleted only after the new text is complete. Neither exists until the move that follows. */
export async function writePendingDraft(fileStore: FileStore, draft: unknown): Promise<void> {
    const stagingPath = getStagingPath("drafts");
    await fileStore.writeText(stagingPath, JSON.stringify(draft));
    await fileStore.deleteFile(PENDING_DRAFT_PATH);
    await fileStore.moveFile(stagingPath, PENDING_DRAFT_PATH);
}

/** Deletes a pending draft that cannot be parsed, which would otherwise keep the stale draft files forever. */
export async function readPendingDraft(fileStore: FileStore): Promise<unknown> {
    const text = await fileStore.readText(PENDING_DRAFT_PATH);
    try {
        return text === null ? null : JSON.parse(text);
    } catch (error) {
        await fileStore.deleteFile(PENDING_DRAFT_PATH);
        throw error;
    }
}

/** Moves the draft files of `cards` into `media/`, and back when a move rejects or `applyDrafts` returns false. */
export async function moveDraftFiles(
    fileStore: FileStore,
    cards: DraftCard[],
    reserveMediaPath: (cardId: string, extension: string) => string,
    applyDrafts: ApplyDrafts,
): Promise<boolean> {
    const movedPaths = new Map<string, string>();
    const resolvePath = (path: string | null) => (path === null ? null : (movedPaths.get(path) ?? path));
    let isApplied = false;

    try {
        for (const card of cards) {
            for (const draftPath of getMediaPaths(card).filter(isDraftPath)) {
                if (movedPaths.has(draftPath)) continue;
                const mediaPath = reserveMediaPath(card.id, getExtension(draftPath));
                await fileStore.moveFile(draftPath, mediaPath);
                movedPaths.set(draftPath, mediaPath);
            }
        }
        isApplied = applyDrafts((content) => ({
            ...content,
            visualPath: resolvePath(content.visualPath),
            thumbnailPath: resolvePath(content.thumbnailPath),
            voicePath: resolvePath(content.voicePath),
        }));
        return isApplied;
    } finally {
        if (!isApplied) {
            for (const [draftPath, mediaPath] of movedPaths) {
                await logRejection("restoreDraftFile", fileStore.moveFile(mediaPath, draftPath));
            }
        }
    }
}
