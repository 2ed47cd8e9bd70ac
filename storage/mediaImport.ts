import { Mutex } from "async-mutex";
import { MAX_MOVIE_SECONDS, MAX_PHOTO_SIZE_PX, MAX_THUMBNAIL_SIZE_PX } from "@/constants/limits";
import type { MediaVisual } from "@/models/card";
import { rethrowAs, UserError } from "@/models/userError";
import { logRejection } from "@/services/logger";
import type { ImageFormat, PickedMedia, Services } from "@/services/types";
import { getExtension } from "./files";

/** Matches the MIME type or the file name of a format that supports transparency. */
const TRANSPARENT_FORMAT_PATTERN = /[./](png|gif|webp|avif)$/i;

function getImageFormat({ mimeType, fileName, temporaryUri }: PickedMedia): ImageFormat {
    const hints = [mimeType, fileName, temporaryUri];
    return hints.some((hint) => TRANSPARENT_FORMAT_PATTERN.test(hint ?? "")) ? "png" : "jpg";
}

/** The URI takes precedence, because `fileName` can name the original of a converted movie. */
function getMovieExtension({ mimeType, fileName, temporaryUri }: PickedMedia): string {
    const extension = getExtension(temporaryUri) || getExtension(fileName ?? "");
    const isQuickTime = extension === "" ? mimeType === "video/quicktime" : extension === "mov";
    return isQuickTime ? "mov" : "mp4";
}

function assertMovieDuration(durationMs: number | null): void {
    if (durationMs === null || !Number.isFinite(durationMs) || durationMs <= 0) throw new UserError("unreadableMedia");
    if (Math.round(durationMs / 1000) > MAX_MOVIE_SECONDS) throw new UserError("movieTooLong");
}

/** Turns temporary files into draft files. Whether it succeeds or fails, an import leaves no temporary file. */
export function createMediaImporter({ fileStore, imageProcessor, crypto }: Services) {
    // Decoding a large photo takes hundreds of megabytes, so only one is decoded at a time.
    const decoderMutex = new Mutex();

    async function deleteTemporaryFile(temporaryUri: string | null): Promise<void> {
        if (temporaryUri) await logRejection("deleteTemporaryFile", fileStore.deleteTemporaryFile(temporaryUri));
    }

    async function storeDraftFile(temporaryUri: string, extension: string): Promise<string> {
        const path = `drafts/${crypto.createUuid()}.${extension}`;
        try {
            await fileStore.importFile(temporaryUri, path);
            return path;
        } catch (cause) {
            await deleteTemporaryFile(temporaryUri);
            await logRejection("deleteDraftFile", fileStore.deleteFile(path));
            throw new UserError("saveFailed", { cause });
        }
    }

    async function storeVisualFiles(
        visual: { uri: string; extension: string },
        thumbnail: { uri: string | null; extension: string },
    ): Promise<Omit<MediaVisual, "visualType">> {
        let visualPath: string | null = null;
        try {
            visualPath = await storeDraftFile(visual.uri, visual.extension);
            const thumbnailPath = thumbnail.uri ? await storeDraftFile(thumbnail.uri, thumbnail.extension) : null;
            return { visualPath, thumbnailPath };
        } catch (error) {
            await deleteTemporaryFile(thumbnail.uri);
            if (visualPath) await logRejection("deleteDraftFile", fileStore.deleteFile(visualPath));
            throw error;
        }
    }

    async function importPhoto(media: PickedMedia): Promise<MediaVisual> {
        const extension = getImageFormat(media);
        const resizeImage = (sourceUri: string, maxSizePx: number) =>
            imageProcessor.resizeImage(sourceUri, maxSizePx, extension).catch(rethrowAs("unreadableMedia"));

        const uri = await resizeImage(media.temporaryUri, MAX_PHOTO_SIZE_PX);
        try {
            const thumbnailUri = await resizeImage(uri, MAX_THUMBNAIL_SIZE_PX);
            const paths = await storeVisualFiles({ uri, extension }, { uri: thumbnailUri, extension });
            return { visualType: "photo", ...paths };
        } finally {
            await deleteTemporaryFile(uri);
        }
    }

    async function importMovie(media: PickedMedia): Promise<MediaVisual> {
        assertMovieDuration(media.durationMs);
        const thumbnailUri = await imageProcessor
            .createMovieThumbnail(media.temporaryUri, MAX_THUMBNAIL_SIZE_PX)
            .catch(rethrowAs("unreadableMedia"));
        const paths = await storeVisualFiles(
            { uri: media.temporaryUri, extension: getMovieExtension(media) },
            { uri: thumbnailUri, extension: "jpg" },
        );
        return { visualType: "movie", ...paths };
    }

    return {
        async importVisual(media: PickedMedia): Promise<MediaVisual> {
            const importMedia = media.type === "photo" ? importPhoto : importMovie;
            try {
                return await decoderMutex.runExclusive(() => importMedia(media));
            } finally {
                await deleteTemporaryFile(media.temporaryUri);
            }
        },
        importVoice: (temporaryUri: string) => storeDraftFile(temporaryUri, "m4a"),
    };
}
