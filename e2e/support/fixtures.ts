import { test as baseTest, expect } from "@playwright/test";

/** Playwright's `test`, which also fails on a console error, an uncaught error or a request to another origin. */
export const test = baseTest.extend({
    context: async ({ context, baseURL }, runTest) => {
        const violations: string[] = [];
        context.on("console", (message) => {
            if (message.type() === "error") {
                violations.push(`Console error at ${message.location().url}: ${message.text()}`);
            }
        });
        context.on("weberror", (webError) => {
            violations.push(`Uncaught error: ${webError.error().stack || webError.error().message}`);
        });
        context.on("request", (request) => {
            const url = new URL(request.url());
            if (url.protocol !== "data:" && url.origin !== baseURL) violations.push(`Cross-origin request: ${url}`);
        });

        await runTest(context);

        expect(violations).toEqual([]);
    },
});

export { expect };
