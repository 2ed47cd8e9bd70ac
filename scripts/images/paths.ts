import path from "node:path";

const ASSETS_DIRECTORY = path.resolve(__dirname, "../../assets");

export const PICTURES_DIRECTORY = path.join(ASSETS_DIRECTORY, "pictures");
export const IDENTITY_DIRECTORY = path.join(ASSETS_DIRECTORY, "identity");
export const OUTPUT_DIRECTORY = path.join(ASSETS_DIRECTORY, "generated");

export type ImageVariant = "thumbnail" | "full" | "catalog";

/**
 * Returns a path relative to `OUTPUT_DIRECTORY`. Android derives a resource name from it by dropping every character
 * except letters, digits and "_", so "-" is replaced to keep distinct ids distinct.
 */
export function getImagePath(imageId: string, variant: ImageVariant): string {
    return `${variant}/${imageId.replaceAll("-", "_")}.png`;
}

/** Throws when the `openmoji` package has no file for `hexcode`. */
export function getOpenMojiPath(hexcode: string): string {
    return require.resolve(`openmoji/color/svg/${hexcode}.svg`);
}
