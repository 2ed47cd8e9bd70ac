import { createUniqueName, findNameIssue, truncateName } from "./name";

describe("findNameIssue", () => {
    it.each(["", " ", "\u3000", "\n\t", "\u200B", "\uFE0F", "\u202A\u202C", "\u3164", "\u0000"])(
        "returns blank for %j",
        (name) => {
            expect(findNameIssue(name, 3)).toBe("blank");
        },
    );

    it.each(["abc", " abc\u3000", "👨‍👩‍👧‍👦🇯🇵👍🏽", "か\u3099き\u3099く\u3099"])("accepts the 3 graphemes of %j", (name) => {
        expect(findNameIssue(name, 3)).toBeNull();
    });

    it.each(["abcd", "a bc", "👍👍👍👍"])("returns tooLong for the 4 graphemes of %j", (name) => {
        expect(findNameIssue(name, 3)).toBe("tooLong");
    });

    it("accepts the longest emoji as one grapheme", () => {
        expect(findNameIssue("👩🏽‍❤️‍💋‍👨🏿", 1)).toBeNull();
    });
});

it.each([
    ["ab👨‍👩‍👧‍👦d", "ab👨‍👩‍👧‍👦"],
    [" ab cd", "ab"],
])("truncateName shortens %j to %j", (name, expected) => {
    expect(truncateName(name, 3)).toBe(expected);
});

describe("createUniqueName", () => {
    it.each([
        [" Wash\u3000", [], "Wash"],
        [" Wash ", ["Wash"], "Wash (2)"],
        ["Go\r\nout", ["Go out"], "Go out (2)"],
        ["Wash", ["Wash", "Wash (2)"], "Wash (3)"],
        ["wash", ["Wash"], "wash"],
        ["か\u3099", ["が"], "か\u3099 (2)"],
        ["0123456789", ["0123456789"], "012345 (2)"],
    ])("turns %j into a name that is not in %j", (name, takenNames, expected) => {
        expect(createUniqueName(name, takenNames, 10)).toBe(expected);
    });

    it.each([" ", "01234567890"])("throws invalidName for %j", (name) => {
        expect(() => createUniqueName(name, [], 10)).toThrow("invalidName");
    });
});
