import { createFakeServices } from "@/test/fakes/fakeServices";
import { createFaultInjector, failAtIndex } from "@/test/faults/faultInjector";
import { createPickedMedia } from "@/test/helpers/pickedMedia";
import { getExtension } from "./files";
import { createMediaImporter } from "./mediaImport";

const MOVIE = { type: "movie", extension: "mp4", durationMs: 3000 };

let device;

beforeEach(() => {
    device = createFakeServices();
});

function importMedia(fields, selectFault = undefined) {
    const { services } = createFaultInjector(device, selectFault);
    return createMediaImporter(services).importVisual(createPickedMedia(device, fields));
}

const readVisual = ({ visualPath, thumbnailPath }) =>
    [visualPath, thumbnailPath].map((path) => device.fileStore.files.get(path));
const listAllFiles = () => [...device.fileStore.files.keys(), ...device.fileStore.temporaryFiles.keys()];

async function expectRefusal(importPromise, code) {
    await expect(importPromise).rejects.toMatchObject({ code });
    expect(listAllFiles()).toEqual([]);
}

describe("a photo", () => {
    it("is stored at 1600 px with a 480 px thumbnail", async () => {
        expect(readVisual(await importMedia({}))).toEqual(["picked at 1600", "picked at 1600 at 480"]);
    });

    it.each([
        [{ extension: "JPG" }, "jpg"],
        [{ extension: "heic", mimeType: "image/heic" }, "jpg"],
        [{ extension: "png" }, "png"],
        [{ extension: "jpeg", mimeType: "image/webp" }, "png"],
        [{ extension: "jpeg", fileName: "ring.GIF" }, "png"],
    ])("with %j is stored as %s", async (fields, extension) => {
        const { visualPath, thumbnailPath } = await importMedia(fields);

        expect([visualPath, thumbnailPath].map(getExtension)).toEqual([extension, extension]);
    });

    it("that cannot be decoded is refused and leaves no file", async () => {
        device.imageProcessor.resizeImage.mockRejectedValue(new Error("undecodable"));

        await expectRefusal(importMedia({}), "unreadableMedia");
    });

    it("whose thumbnail fails is refused and leaves no file", async () => {
        const { resizeImage } = device.imageProcessor;
        resizeImage
            .mockImplementationOnce(resizeImage.getMockImplementation())
            .mockRejectedValueOnce(new Error("out of memory"));

        await expectRefusal(importMedia({}), "unreadableMedia");
    });

    it("is decoded only after the previous photo", async () => {
        const { importVisual } = createMediaImporter(device);

        await Promise.all([importVisual(createPickedMedia(device)), importVisual(createPickedMedia(device))]);

        expect(device.imageProcessor.resizeImage.mock.calls.map(([, sizePx]) => sizePx)).toEqual([
            1600, 480, 1600, 480,
        ]);
    });
});

describe("a movie", () => {
    it.each([3000, 60_000, 60_499])("of %i ms is stored with a thumbnail", async (durationMs) => {
        expect(readVisual(await importMedia({ ...MOVIE, durationMs }))).toEqual(["picked", "movie frame"]);
    });

    it.each([
        [60_500, "movieTooLong"],
        [null, "unreadableMedia"],
        [0, "unreadableMedia"],
        [NaN, "unreadableMedia"],
    ])("with durationMs %s is refused with %s and leaves no file", async (durationMs, code) => {
        await expectRefusal(importMedia({ ...MOVIE, durationMs }), code);
    });

    it.each([
        [{ extension: "MOV" }, "mov"],
        [{ extension: "mp4", fileName: "original.MOV" }, "mp4"],
        [{ extension: "", fileName: "original.MOV" }, "mov"],
        [{ extension: "", mimeType: "video/quicktime" }, "mov"],
        [{ extension: "" }, "mp4"],
    ])("with %j is stored as %s", async (fields, extension) => {
        expect(getExtension((await importMedia({ ...MOVIE, ...fields })).visualPath)).toBe(extension);
    });

    it("that yields no frame is stored without a thumbnail", async () => {
        device.imageProcessor.createMovieThumbnail.mockResolvedValue(null);

        expect(await importMedia(MOVIE)).toMatchObject({ visualType: "movie", thumbnailPath: null });
    });

    it("that cannot be played is refused and leaves no file", async () => {
        device.imageProcessor.createMovieThumbnail.mockRejectedValue(new Error("unplayable"));

        await expectRefusal(importMedia(MOVIE), "unreadableMedia");
    });
});

describe.each([{ type: "photo" }, MOVIE])("the import of a $type", (fields) => {
    it("leaves only its two draft files", async () => {
        const { visualPath, thumbnailPath } = await importMedia(fields);

        expect(listAllFiles()).toEqual([visualPath, thumbnailPath]);
    });

    it.each([
        ["reject", 0],
        ["reject", 1],
        ["rejectAfterEffect", 0],
        ["rejectAfterEffect", 1],
    ])("leaves no file after %s at file index %i", async (fault, index) => {
        await expectRefusal(importMedia(fields, failAtIndex(index, fault)), "saveFailed");
    });
});
