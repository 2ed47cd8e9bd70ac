import { getLoggedMessages } from "@/test/helpers/logs";
import { logFailure, logRejection } from "./logger";

afterEach(() => jest.restoreAllMocks());

it.each([
    [false, new Error("Grandma"), "saveCard failed: Error"],
    [false, "Grandma", "saveCard failed: string"],
    [true, new SyntaxError("Grandma"), "saveCard failed: SyntaxError"],
    [true, new Error("disk full"), "saveCard failed: Error: disk full"],
])("logFailure with __DEV__ %s logs %p as %p", (isDevelopment, error, expected) => {
    jest.replaceProperty(globalThis, "__DEV__", isDevelopment);

    logFailure("saveCard", error);

    expect(getLoggedMessages()).toEqual([expected]);
});

it("logRejection logs the rejection instead of rejecting", async () => {
    await logRejection("deleteFile", Promise.reject(new Error("busy")));

    expect(getLoggedMessages()).toEqual(["deleteFile failed: Error: busy"]);
});
