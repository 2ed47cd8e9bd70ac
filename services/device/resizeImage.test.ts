import { Image } from "expo-image";
import { ImageManipulator } from "expo-image-manipulator";
import { resizeImage } from "./resizeImage";

jest.mock("expo-image", () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock("expo-image-manipulator", () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: "jpeg", PNG: "png" },
}));

const unreleasedObjects = new Set();
const saveImage = jest.fn();
let sourceSize;

function createSharedObject(properties) {
    const sharedObject = { ...properties, release: () => unreleasedObjects.delete(sharedObject) };
    unreleasedObjects.add(sharedObject);
    return sharedObject;
}

function createImageRef({ width, height }) {
    return createSharedObject({ width, height, saveAsync: ({ format }) => saveImage(`${width}x${height}.${format}`) });
}

function createContext(source) {
    let size = typeof source === "string" ? sourceSize : source;
    return createSharedObject({ resize: (newSize) => (size = newSize), renderAsync: async () => createImageRef(size) });
}

beforeEach(() => {
    jest.resetAllMocks();
    unreleasedObjects.clear();
    sourceSize = { width: 3000, height: 4000 };
    saveImage.mockImplementation(async (uri) => ({ uri }));
    Image.loadAsync.mockImplementation(async () => createImageRef(sourceSize));
    ImageManipulator.manipulate.mockImplementation(createContext);
});

describe("resizeImage", () => {
    it.each([
        [6000, 8000, "1200x1600.jpeg"],
        [8000, 1000, "1600x200.jpeg"],
        [8000, 1, "1600x1.jpeg"],
        [300, 400, "300x400.jpeg"],
    ])("encodes %d x %d as %s", async (width, height, expectedUri) => {
        sourceSize = { width, height };

        await expect(resizeImage("photo.jpg", 1600, "jpg")).resolves.toBe(expectedUri);
    });

    it("re-encodes a HEIC photo as JPEG even when it needs no resizing", async () => {
        sourceSize = { width: 300, height: 400 };

        await expect(resizeImage("photo.heic", 1600, "jpg")).resolves.toBe("300x400.jpeg");
    });

    it("downsamples a photo while decoding it", async () => {
        await resizeImage("photo.jpg", 1600, "jpg");

        expect(Image.loadAsync).toHaveBeenCalledWith({ uri: "photo.jpg" }, { maxWidth: 1600, maxHeight: 1600 });
    });

    it("clears the photo from the disk cache", async () => {
        await resizeImage("photo.jpg", 1600, "jpg");

        expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
    });

    it("encodes PNG on request", async () => {
        await expect(resizeImage("outline.webp", 480, "png")).resolves.toBe("360x480.png");
    });

    it("decodes a possibly animated image without expo-image", async () => {
        await resizeImage("animation.gif", 480, "png");

        expect(Image.loadAsync).not.toHaveBeenCalled();
    });

    it("rejects when the file is undecodable", async () => {
        Image.loadAsync.mockRejectedValue(new Error("Failed to load an image"));

        await expect(resizeImage("truncated.jpg", 1600, "jpg")).rejects.toThrow("Failed to load an image");
    });

    it.each(["jpg", "png"])("releases every native object after encoding %s", async (format) => {
        await resizeImage("source", 1600, format);

        expect(unreleasedObjects.size).toBe(0);
    });

    it("releases every native object when saving fails", async () => {
        saveImage.mockRejectedValue(new Error("No space left on device"));

        await Promise.allSettled([resizeImage("photo.jpg", 1600, "jpg")]);

        expect(unreleasedObjects.size).toBe(0);
    });
});
