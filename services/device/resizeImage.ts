import type { SharedRefType } from "expo";
import { Image } from "expo-image";
import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";
import type { ImageFormat } from "../types";

const JPEG_QUALITY = 0.85;
const SAVE_FORMATS = { jpg: SaveFormat.JPEG, png: SaveFormat.PNG };

interface Size {
    width: number;
    height: number;
}

type DecodedImage = SharedRefType<"image"> & Size;

function getFittedSize({ width, height }: Size, maxSizePx: number): Size {
    const scale = Math.min(1, maxSizePx / Math.max(width, height));
    return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

async function renderImage(source: string | DecodedImage, size?: Size): Promise<ImageRef> {
    const context = ImageManipulator.manipulate(source);
    try {
        if (size) context.resize(size);
        return await context.renderAsync();
    } finally {
        context.release();
    }
}

/**
 * expo-image downsamples a photo while decoding, whereas the manipulator needs 192 MB for 48 megapixels. A source that
 * is saved as PNG can be animated, and on Android the manipulator rejects an animated image from expo-image.
 */
function decodeImage(uri: string, maxSizePx: number, format: ImageFormat): Promise<DecodedImage> {
    return format === "jpg"
        ? Image.loadAsync({ uri }, { maxWidth: maxSizePx, maxHeight: maxSizePx })
        : renderImage(uri);
}

/** Encodes `image` into a temporary file and resolves to its URI. The caller releases `image`. */
export async function encodeImage(image: DecodedImage, maxSizePx: number, format: ImageFormat): Promise<string> {
    const resizedImage = await renderImage(image, getFittedSize(image, maxSizePx));
    try {
        const { uri } = await resizedImage.saveAsync({ format: SAVE_FORMATS[format], compress: JPEG_QUALITY });
        return uri;
    } finally {
        resizedImage.release();
    }
}

export async function resizeImage(uri: string, maxSizePx: number, format: ImageFormat): Promise<string> {
    const image = await decodeImage(uri, maxSizePx, format);
    try {
        // loadAsync keeps a copy in expo-image's disk cache, where it would outlive the card.
        await Image.clearDiskCache();
        return await encodeImage(image, maxSizePx, format);
    } finally {
        image.release();
    }
}
