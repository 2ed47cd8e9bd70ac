export type UserErrorCode =
    | "cardLimit"
    | "pageLimit"
    | "stepSetLimit"
    | "stepLimit"
    | "rewardLimit"
    | "databaseSizeLimit"
    | "lastPage"
    | "invalidName"
    | "cardEditLocked"
    | "stepsEditLocked"
    | "settingsLocked"
    | "movieTooLong"
    | "unreadableMedia"
    | "cameraUnavailable"
    | "recordingFailed"
    | "microphoneDenied"
    | "cameraDenied"
    | "albumDenied"
    | "saveFailed"
    | "resetFailed"
    | "helpOffline";

/** An expected refusal or failure. The UI shows the message that `locales/` holds for `code`. */
export class UserError extends Error {
    readonly code: UserErrorCode;

    constructor(code: UserErrorCode, options?: ErrorOptions) {
        super(code, options);
        this.name = "UserError";
        this.code = code;
    }
}

/** Returns a rejection handler that throws the UserError `code`, with the rejection as its cause. */
export function rethrowAs(code: UserErrorCode): (cause: unknown) => never {
    return (cause) => {
        throw new UserError(code, { cause });
    };
}
