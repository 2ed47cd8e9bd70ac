import { Image } from "expo-image";
import { entries } from "@/test/fakes/expoFileSystem";
import { fileStore } from "./fileStore";

jest.mock("expo-file-system", () => require("@/test/fakes/expoFileSystem"));
jest.mock("expo-image", () => ({ Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() } }));

const TEMPORARY_URI = "file:///cache/ImagePicker/photo.jpg";

beforeEach(() => {
    jest.clearAllMocks();
    entries.clear();
    entries.set(TEMPORARY_URI, "photo");
});

describe("getUri", () => {
    it("resolves a path against the current document directory", () => {
        expect(fileStore.getUri("media/a b.jpg")).toBe("file:///documents/media/a%20b.jpg");
    });
});

describe("listFiles", () => {
    it("resolves to the relative paths in one directory", async () => {
        await fileStore.writeText("media/a.jpg", "photo");
        await fileStore.writeText("drafts/b.jpg", "photo");

        await expect(fileStore.listFiles("media")).resolves.toEqual(["media/a.jpg"]);
    });

    it("resolves to [] for a missing directory", async () => {
        await expect(fileStore.listFiles("media")).resolves.toEqual([]);
    });
});

describe("readText", () => {
    it("resolves to the text that was written last", async () => {
        await fileStore.writeText("snapshots/a.json", "first");
        await fileStore.writeText("snapshots/a.json", "second");

        await expect(fileStore.readText("snapshots/a.json")).resolves.toBe("second");
    });

    it("resolves to null for a missing file", async () => {
        await expect(fileStore.readText("snapshots/a.json")).resolves.toBeNull();
    });
});

describe("importFile", () => {
    it("resolves only after the file has left the cache", async () => {
        await fileStore.importFile(TEMPORARY_URI, "drafts/a.jpg");

        expect([...entries.keys()]).toEqual(["file:///documents/drafts/", "file:///documents/drafts/a.jpg"]);
    });

    it("rejects instead of overwriting a file", async () => {
        await fileStore.writeText("drafts/a.jpg", "existing");

        await expect(fileStore.importFile(TEMPORARY_URI, "drafts/a.jpg")).rejects.toThrow("already exists");
    });
});

describe("moveFile", () => {
    it("creates the destination directory", async () => {
        await fileStore.writeText("drafts/a.jpg", "photo");

        await fileStore.moveFile("drafts/a.jpg", "media/b.jpg");

        expect(entries.get("file:///documents/media/b.jpg")).toBe("photo");
    });
});

describe("deleteFile", () => {
    it("deletes the file and keeps its directory, which carries the iOS backup exclusion", async () => {
        await fileStore.importFile(TEMPORARY_URI, "media/a.jpg");

        await fileStore.deleteFile("media/a.jpg");

        expect([...entries.keys()]).toEqual(["file:///documents/media/"]);
    });

    it("resolves for a missing file", async () => {
        await expect(fileStore.deleteFile("media/a.jpg")).resolves.toBeUndefined();
    });
});

describe("deleteTemporaryFile", () => {
    it("deletes a file in the cache", async () => {
        await fileStore.deleteTemporaryFile(TEMPORARY_URI);

        expect(entries.has(TEMPORARY_URI)).toBe(false);
    });

    it.each(["content://media/1", "file:///documents/media/a.jpg"])("keeps %s", async (uri) => {
        entries.set(uri, "photo");

        await fileStore.deleteTemporaryFile(uri);

        expect(entries.has(uri)).toBe(true);
    });

    it("resolves for a missing file", async () => {
        await expect(fileStore.deleteTemporaryFile("file:///cache/missing.jpg")).resolves.toBeUndefined();
    });
});

describe("clearCaches", () => {
    it.each(["ImagePicker", "ImageManipulator", "ExpoAudio", "Audio"])("deletes the %s directory", async (name) => {
        entries.set(`file:///cache/${name}/`, null);

        await fileStore.clearCaches();

        expect(entries.has(`file:///cache/${name}/`)).toBe(false);
    });

    it.each(["clearMemoryCache", "clearDiskCache"])("calls expo-image's %s", async (methodName) => {
        await fileStore.clearCaches();

        expect(Image[methodName]).toHaveBeenCalledTimes(1);
    });
});
