import { screen } from "@testing-library/react-native";
import { buildDatabase, buildPage } from "@/test/helpers/builders";
import { openNewCard } from "@/test/helpers/cardEditor";
import { openTab, pressButton, pressControl, typeText } from "@/test/helpers/interactions";
import { readStoredData, renderApp } from "@/test/helpers/renderApp";

const database = buildDatabase({ pages: [buildPage("Home"), buildPage("School"), buildPage("Park")] });
const largeDatabase = buildDatabase({
    pages: Array.from({ length: 20 }, (_, index) => buildPage(`Page ${index + 1}`)),
});

async function saveCardOnSchoolAndPark() {
    const services = await openNewCard({ database });
    await typeText("Name", "Apple");
    await pressControl("checkbox", "Home");
    await pressControl("checkbox", "School");
    await pressControl("checkbox", "Park");
    await pressButton("Save");
    return services;
}

it.each(["Talk", "Gallery"])("checks the page last viewed in %s for a new card", async (tabName) => {
    await renderApp({ database });
    await openTab(tabName);
    await pressControl("tab", "School");
    await openTab("Create a card");
    expect(screen.getByRole("checkbox", { checked: true })).toHaveAccessibleName("School");
});

it("adds the card to each checked page", async () => {
    const services = await saveCardOnSchoolAndPark();
    const { pages } = await readStoredData(services, "database");
    expect(pages.map((page) => page.cardIds.length)).toEqual([0, 1, 1]);
});

it("opens Gallery on the first checked page", async () => {
    await saveCardOnSchoolAndPark();
    expect(screen.getByRole("tab", { name: "School" })).toBeSelected();
});

it("opens Gallery on Unfiled when no page is checked", async () => {
    await openNewCard({ database });
    await typeText("Name", "Apple");
    await pressControl("checkbox", "Home");
    await pressButton("Save");
    expect(screen.getByRole("tab", { name: "Unfiled" })).toBeSelected();
});

it("collapses a long list of pages", async () => {
    await openNewCard({ database: largeDatabase });
    expect(screen.getAllByRole("checkbox")).toHaveLength(8);
});

it("expands a long list of pages on request", async () => {
    await openNewCard({ database: largeDatabase });
    await pressButton("Show all 20 pages");
    expect(screen.getAllByRole("checkbox")).toHaveLength(20);
});
