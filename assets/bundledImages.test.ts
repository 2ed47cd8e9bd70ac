import { readdirSync, statSync } from "node:fs";
import path from "node:path";

import { STARTER_CARDS } from "@/constants/starterCards";
import { loadImageCatalog } from "@/models/imageCatalog";

import { getBundledImageSource } from "./bundledImages";
import releasedImageIds from "./releasedImageIds.json";

const GENERATED_DIRECTORY = path.join(__dirname, "generated");

function listPngPaths() {
    return readdirSync(GENERATED_DIRECTORY, { recursive: true }).filter((filePath) => filePath.endsWith(".png"));
}

function getAndroidResourceName(pngPath) {
    return pngPath
        .toLowerCase()
        .replaceAll(path.sep, "_")
        .replace(/[^a-z0-9_]/g, "");
}

describe("getBundledImageSource", () => {
    it.each(["thumbnail", "full"])("returns a %s asset for every released image id", (size) => {
        const missingIds = releasedImageIds.filter((imageId) => getBundledImageSource(imageId, size) === null);

        expect(missingIds).toEqual([]);
    });

    it.each(["unknown", "", "constructor"])("returns null for imageId %j", (imageId) => {
        expect(getBundledImageSource(imageId, "full")).toBeNull();
    });
});

describe("releasedImageIds", () => {
    it("lists every starter image and catalog image once", () => {
        const bundledIds = [...STARTER_CARDS, ...loadImageCatalog()].map((image) => image.id);

        expect(releasedImageIds).toEqual(bundledIds.sort());
    });
});

describe("generated PNG files", () => {
    it("total at most 10 MB", () => {
        const byteCounts = listPngPaths().map((pngPath) => statSync(path.join(GENERATED_DIRECTORY, pngPath)).size);

        expect(byteCounts.reduce((total, byteCount) => total + byteCount)).toBeLessThanOrEqual(10_000_000);
    });

    it("have distinct Android resource names", () => {
        const resourceNames = listPngPaths().map(getAndroidResourceName);

        expect(new Set(resourceNames).size).toBe(resourceNames.length);
    });
});
