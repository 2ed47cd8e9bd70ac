import { findDevelopmentSources, isWebUrl } from "./buildChecks";

describe("findDevelopmentSources", () => {
    it.each(["/dev/index.ts", "/test/helpers/builders.ts", "\\dev\\index.ts"])("reports %s", (sourcePath) => {
        expect(findDevelopmentSources(["/index.ts", sourcePath])).toEqual([sourcePath]);
    });

    it.each(["/services/device/crypto.ts", "/node_modules/library/dev/index.js"])("accepts %s", (sourcePath) => {
        expect(findDevelopmentSources([sourcePath])).toEqual([]);
    });
});

describe("isWebUrl", () => {
    it("accepts an absolute URL", () => {
        expect(isWebUrl("https://localhost/help/index.html")).toBe(true);
    });

    it.each(["", "help/index.html", "https://", "file:///help/index.html"])("rejects %j", (text) => {
        expect(isWebUrl(text)).toBe(false);
    });
});
