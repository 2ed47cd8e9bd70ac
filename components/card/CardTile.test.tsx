import { act, configure, fireEvent, render, screen } from "@testing-library/react-native";
import { Text as SvgText } from "react-native-svg";
import { StoresContext } from "@/hooks/useStores";
import { createStores } from "@/stores/createStores";
import { createFakeServices } from "@/test/fakes/fakeServices";
import { buildCard, buildMovieCard, buildVoicedCard } from "@/test/helpers/builders";
import { CardName } from "./CardName";
import { CardTile } from "./CardTile";
import { CardVisual } from "./CardVisual";

// A card's picture is hidden from screen readers.
configure({ defaultIncludeHiddenElements: true });

/** Resolves to a function that shows another card in the same tile, as a recycling list does. */
async function renderTile(card, { width = 120, settings = {} } = {}) {
    const stores = createStores(createFakeServices(), jest.fn());
    stores.settingsStore.setState(settings);
    const createTile = (tileCard) => (
        <StoresContext value={stores}>
            <CardTile card={tileCard} width={width} />
        </StoresContext>
    );

    render(createTile(card));
    await act(async () => {});
    return (nextCard) => screen.rerender(createTile(nextCard));
}

function buildTextCard(text, bgColor = "#FFFFFF") {
    return buildCard("Text", { visualType: "text", visualPath: null, thumbnailPath: null, text, bgColor });
}

function getImageUri() {
    return screen.getByTestId("card-image").props.source[0].uri;
}

async function failImageLoad() {
    await act(async () => fireEvent(screen.getByTestId("card-image"), "error", { nativeEvent: { error: "ENOENT" } }));
}

describe("the name", () => {
    it("breaks between Japanese words, not inside one", async () => {
        await renderTile(buildCard("トイレに いきたい"), { width: 114 });
        expect(screen.getByText("トイレに いきたい").props.children).toBe("トイレに\nいきたい");
    });

    it.each([
        ["top", [CardName, CardVisual]],
        ["bottom", [CardVisual, CardName]],
        ["hidden", [CardVisual]],
    ])("follows the text position %s", async (textPosition, expected) => {
        await renderTile(buildCard("Eat"), { settings: { textPosition } });
        const parts = screen.UNSAFE_root.findAll(({ type }) => type === CardName || type === CardVisual);
        expect(parts.map((part) => part.type)).toEqual(expected);
    });

    it.each([
        [{ en: "Eat", ja: "たべる" }, "たべる"],
        [{ en: "Eat" }, "Eat"],
    ])("of %j in Japanese is %s", async (nameByLang, expected) => {
        await renderTile(buildCard("Eat", { nameByLang }), { settings: { cardLanguage: "ja" } });
        expect(screen.getByText(expected)).toBeOnTheScreen();
    });
});

describe("the muted icon", () => {
    it("shows on a card without a voice", async () => {
        await renderTile(buildCard("Eat"));
        expect(screen.getByTestId("muted-icon")).toBeOnTheScreen();
    });

    it("does not show on a card with a voice", async () => {
        await renderTile(buildVoicedCard("Eat"));
        expect(screen.queryByTestId("muted-icon")).toBeNull();
    });
});

describe("a photo", () => {
    it.each([
        [120, "file:///documents/media/Eat-2.jpg"],
        [360, "file:///documents/media/Eat-1.jpg"],
    ])("at width %i loads %s", async (width, expected) => {
        await renderTile(buildCard("Eat"), { width });
        expect(getImageUri()).toBe(expected);
    });

    it("shows a placeholder when its file is missing", async () => {
        await renderTile(buildCard("Eat"));
        await failImageLoad();
        expect(screen.getByTestId("missing-image")).toBeOnTheScreen();
    });

    it("loads in a recycled tile whose previous file was missing", async () => {
        const showCard = await renderTile(buildCard("Eat"));
        await failImageLoad();
        showCard(buildCard("Wash"));
        expect(getImageUri()).toBe("file:///documents/media/Wash-2.jpg");
    });

    it("shows a placeholder for an unknown bundled image", async () => {
        await renderTile(buildCard("Eat", { visualPath: "bundled:unknown", thumbnailPath: null }));
        expect(screen.getByTestId("missing-image")).toBeOnTheScreen();
    });
});

describe("a movie", () => {
    it("shows its still on a large tile too", async () => {
        await renderTile(buildMovieCard("Wave"), { width: 360 });
        expect(getImageUri()).toBe("file:///documents/media/Wave-2.jpg");
    });

    it("shows a play badge", async () => {
        await renderTile(buildMovieCard("Wave"));
        expect(screen.getByTestId("movie-badge")).toBeOnTheScreen();
    });

    it("shows a placeholder when it has no still", async () => {
        await renderTile(buildMovieCard("Wave", { thumbnailPath: null }));
        expect(screen.getByTestId("missing-image")).toBeOnTheScreen();
    });
});

describe("a text card", () => {
    it.each(["<b>", "{{x}}", "$t(x)", `"it's"`, "&amp;", "👨‍👩‍👧", "か\u3099", "あ".repeat(40)])(
        "draws %s as typed",
        async (text) => {
            await renderTile(buildTextCard(text));
            const lines = screen.UNSAFE_getAllByType(SvgText).map((line) => line.props.children);
            expect(lines.join("")).toBe(text);
        },
    );

    it.each([
        ["#FFE066", "#000000"],
        ["#1F2937", "#FFFFFF"],
    ])("on %s has the text color %s", async (bgColor, expected) => {
        await renderTile(buildTextCard("Go", bgColor));
        expect(screen.UNSAFE_getByType(SvgText).props.fill).toBe(expected);
    });
});
