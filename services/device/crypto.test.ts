import { createHash } from "node:crypto";
import { digestStringAsync, getRandomBytesAsync } from "expo-crypto";
import { crypto } from "./crypto";

jest.mock("expo-crypto");

describe("crypto", () => {
    it("createSalt encodes 4 random bytes with two digits each", async () => {
        getRandomBytesAsync.mockImplementation(async (byteCount) =>
            Uint8Array.of(0, 10, 171, 255, 1).slice(0, byteCount),
        );

        await expect(crypto.createSalt()).resolves.toBe("000aabff");
    });

    it("hashSha256 resolves to the SHA-256 digest", async () => {
        digestStringAsync.mockImplementation(async (algorithm, text) =>
            createHash(algorithm).update(text).digest("hex"),
        );

        await expect(crypto.hashSha256("abc")).resolves.toBe(
            "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad",
        );
    });
});
