import { screen } from "@testing-library/react-native";
import { buildDatabase, buildVoicedCard } from "@/test/helpers/builders";
import { doubleTapCard } from "@/test/helpers/gallery";
import { openTab } from "@/test/helpers/interactions";
import { renderApp } from "@/test/helpers/renderApp";

it("leaves Gallery for the editor on a double tap", async () => {
    await renderApp({ database: buildDatabase({ cards: [buildVoicedCard("Yes")] }) });
    await openTab("Gallery");
    await doubleTapCard("Yes");
    expect(screen.queryByRole("tab", { name: "My cards" })).toBeNull();
});
