import { consoleTransport, logger } from "react-native-logs";

const consoleLogger = logger.createLogger({ severity: "warn", transport: consoleTransport });

/**
 * Logs that `operation` failed. A release build omits the error's message, because a native module can quote users'
 * text in it. The message of a `SyntaxError` quotes the parsed text, so every build omits it.
 */
export function logFailure(operation: string, error: unknown): void {
    const errorName = error instanceof Error ? error.name : typeof error;
    const includesMessage = __DEV__ && errorName !== "SyntaxError";
    consoleLogger.warn(`${operation} failed: ${includesMessage ? String(error) : errorName}`);
}

/** Awaits `promise` and logs its rejection. For work whose failure the user need not know about. */
export async function logRejection(operation: string, promise: Promise<unknown>): Promise<void> {
    try {
        await promise;
    } catch (error) {
        logFailure(operation, error);
    }
}
