import { buildCard, buildCards, buildDatabase, buildPage, buildStepSet } from "@/test/helpers/builders";
import { assertWithinLimits } from "./databaseLimits";

describe.each([
    ["cardLimit", 2000, (count) => ({ cards: buildCards(count) })],
    ["pageLimit", 100, (count) => ({ pages: Array(count).fill(buildPage("Home")) })],
    ["stepSetLimit", 200, (count) => ({ stepSets: Array(count).fill(buildStepSet("Wash")) })],
    ["stepLimit", 50, (count) => ({ stepSets: [buildStepSet("Wash", Array(count).fill("Soap"))] })],
    [
        "rewardLimit",
        3,
        (count) => ({ stepSets: [buildStepSet("Wash", [], { rewardCardIds: Array(count).fill("Soap") })] }),
    ],
])("%s of %i", (code, maximum, buildCollections) => {
    const createAssertion = (previousCount, nextCount) => () =>
        assertWithinLimits(buildDatabase(buildCollections(previousCount)), buildDatabase(buildCollections(nextCount)));

    it("allows growing to the maximum", () => {
        expect(createAssertion(maximum - 1, maximum)).not.toThrow();
    });

    it("refuses growing past the maximum", () => {
        expect(createAssertion(maximum, maximum + 1)).toThrow(code);
    });

    it("allows shrinking above the maximum", () => {
        expect(createAssertion(maximum + 2, maximum + 1)).not.toThrow();
    });
});

describe("databaseSizeLimit", () => {
    const createAssertion = (text) => () =>
        assertWithinLimits(buildDatabase(), buildDatabase({ cards: [buildCard("Soap", { text })] }));

    it("allows 600,000 one-byte characters", () => {
        expect(createAssertion("a".repeat(600_000))).not.toThrow();
    });

    it("refuses 600,000 three-byte characters", () => {
        expect(createAssertion("あ".repeat(600_000))).toThrow("databaseSizeLimit");
    });
});
