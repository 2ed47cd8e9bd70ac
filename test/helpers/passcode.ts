import { createHash } from "node:crypto";

export const PASSCODE = "1234";
export const WRONG_PASSCODE = "1111";

const SALT = "0a1b2c3d";

export const LOCKED_SETTINGS = {
    settingsLock: true,
    passcodeSalt: SALT,
    passcodeHash: createHash("sha256")
        .update(SALT + PASSCODE)
        .digest("hex"),
};
