import { deleteFiles, DELETION_BATCH_SIZE } from "./files";

const paths = Array.from({ length: 2 * DELETION_BATCH_SIZE + 1 }, (_, index) => `media/${index}.jpg`);

describe("deleteFiles", () => {
    it("lets a timer run after the first batch", async () => {
        const fileStore = { deleteFile: jest.fn().mockResolvedValue(undefined) };
        const onTimer = jest.fn();
        setTimeout(() => onTimer(fileStore.deleteFile.mock.calls.length));

        await deleteFiles(fileStore, paths);

        expect(onTimer).toHaveBeenCalledWith(DELETION_BATCH_SIZE);
    });

    it("tries the later batches before it rejects", async () => {
        const fileStore = { deleteFile: jest.fn().mockRejectedValueOnce(new Error("EIO")) };

        await expect(deleteFiles(fileStore, paths)).rejects.toThrow("EIO");

        expect(fileStore.deleteFile).toHaveBeenCalledTimes(paths.length);
    });
});
