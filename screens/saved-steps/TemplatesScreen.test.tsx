import { screen, within } from "@testing-library/react-native";
import { createSeedDatabase } from "@/models/seed";
import { buildDatabase, TIMESTAMP } from "@/test/helpers/builders";
import { pressButton } from "@/test/helpers/interactions";
import { readStoredData, renderApp } from "@/test/helpers/renderApp";

const seedDatabase = createSeedDatabase("en", TIMESTAMP);

async function openTemplates(launchOptions) {
    const services = await renderApp(launchOptions);
    await pressButton("Steps");
    await pressButton("Ready-made steps");
    return services;
}

describe("on a fresh install", () => {
    it.each([
        ["Wash hands", 8],
        ["Toilet", 8],
        ["Brush teeth", 7],
        ["Get dressed", 6],
        ["Morning routine", 10],
        ["Bedtime", 9],
        ["Dentist", 9],
    ])("the third tap shows step 1 of %s", async (name, stepCount) => {
        await openTemplates();
        await pressButton(name);
        expect(screen.getByText(`1 / ${stepCount}`)).toBeOnTheScreen();
    });

    it("names the step set in the card language", async () => {
        const services = await openTemplates({ database: seedDatabase, settings: { cardLanguage: "ja" } });
        await pressButton("てあらい");
        const { stepSets } = await readStoredData(services, "database");
        expect(stepSets).toMatchObject([{ name: "てあらい" }]);
    });

    it("works while card editing is locked", async () => {
        await openTemplates({ database: seedDatabase, settings: { cardEditLock: true } });
        await pressButton("Wash hands");
        expect(screen.getByText("1 / 8")).toBeOnTheScreen();
    });
});

describe("after the starter cards were deleted", () => {
    it("shows the cover and the picture of each step", async () => {
        await openTemplates({ database: buildDatabase() });
        const template = within(screen.getByRole("button", { name: "Wash hands" }));
        expect(template.getAllByTestId("card-image", { includeHiddenElements: true })).toHaveLength(9);
    });

    it("restores the cards that the template needs", async () => {
        const services = await openTemplates({ database: buildDatabase() });
        await pressButton("Wash hands");
        const { cards } = await readStoredData(services, "database");
        expect(cards).toHaveLength(9);
    });

    it("is refused while card editing is locked", async () => {
        await openTemplates({ database: buildDatabase(), settings: { cardEditLock: true } });
        await pressButton("Wash hands");
        expect(screen.getByText("Card editing is locked")).toBeOnTheScreen();
    });
});
