import { consoleTransport } from "react-native-logs";

beforeEach(() => consoleTransport.mockClear());

/** Returns the messages that `services/logger` has logged during the current test. */
export function getLoggedMessages() {
    return consoleTransport.mock.calls.flatMap(([{ rawMsg }]) => rawMsg);
}
