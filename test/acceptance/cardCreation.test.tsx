import { screen } from "@testing-library/react-native";
import { buildCard, buildDatabase, buildPage } from "@/test/helpers/builders";
import { openNewCard, openStoredCard, recordVoice, saveCard } from "@/test/helpers/cardEditor";
import { pressButton, pressControl, typeText } from "@/test/helpers/interactions";
import { getPlayedPaths } from "@/test/helpers/renderApp";

const database = buildDatabase({
    cards: [buildCard("Apple"), buildCard("Soap")],
    pages: [buildPage("Kitchen", ["Apple"]), buildPage("Bathroom", ["Soap"])],
});

describe("check 2: create a text card", () => {
    it("shows the card last on the checked page", async () => {
        await openNewCard({ database });
        await typeText("Name", "Wash hands");
        await pressControl("checkbox", "Kitchen");
        await pressControl("checkbox", "Bathroom");
        await pressButton("Text");
        await typeText("Card text", "Wash");

        await pressButton("Save");

        const tiles = screen.getAllByRole("button", { name: /^(Soap|Wash hands)$/ });
        expect(tiles.map((tile) => tile.props.accessibilityLabel)).toEqual(["Soap", "Wash hands"]);
    });
});

describe("check 3: record a voice", () => {
    async function saveRecordedVoice(settings) {
        const services = await openStoredCard("Apple", { database, settings });
        await recordVoice(5000);
        await saveCard(services);
        return services;
    }

    it("plays the voice when the card is tapped in Gallery", async () => {
        const services = await saveRecordedVoice({ soundOn: true });
        await pressButton("Apple");
        expect(getPlayedPaths(services)).toEqual([expect.stringMatching(/^media\/Apple-\d+\.m4a$/)]);
    });

    it("plays nothing with sound off", async () => {
        const services = await saveRecordedVoice({ soundOn: false });
        await pressButton("Apple");
        expect(getPlayedPaths(services)).toEqual([]);
    });
});
