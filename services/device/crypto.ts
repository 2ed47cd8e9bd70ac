import { CryptoDigestAlgorithm, digestStringAsync, getRandomBytesAsync, randomUUID } from "expo-crypto";
import type { Crypto } from "../types";

const SALT_BYTE_COUNT = 4;

export const crypto: Crypto = {
    createUuid: () => randomUUID(),

    async createSalt() {
        const bytes = await getRandomBytesAsync(SALT_BYTE_COUNT);
        return Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
    },

    hashSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
