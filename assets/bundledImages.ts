import { requireImage } from "./generated/imageSources";

/**
 * Returns the Metro asset of a bundled image, or null when `imageId` is unknown.
 * `imageId` is a starter card's id or a catalog image's hexcode. A catalog image has one asset for both sizes.
 */
export function getBundledImageSource(imageId: string, size: "thumbnail" | "full"): number | null {
    return requireImage(imageId, size);
}
