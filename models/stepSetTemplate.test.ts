import { STEP_SET_TEMPLATES } from "@/constants/stepSetTemplates";
import { buildDatabase, buildPage, TIMESTAMP } from "@/test/helpers/builders";
import { deleteCard, findCard, setCardVoice } from "./database";
import { createSeedDatabase } from "./seed";
import { createStepSetFromTemplate, getStarterCard } from "./stepSetTemplate";

const seed = createSeedDatabase("en", TIMESTAMP);
const getCardId = (starterId) => getStarterCard(starterId).cardId;

function applyTemplate(database, { template = STEP_SET_TEMPLATES[0], language = "en" } = {}) {
    return createStepSetFromTemplate(database, template, { stepSetId: "new", language, createdAt: TIMESTAMP });
}

it.each(STEP_SET_TEMPLATES)("creates the steps and the cover of $nameByLang.en", (template) => {
    expect(applyTemplate(seed, { template }).stepSets).toMatchObject([
        { cardIds: template.starterIds.map(getCardId), coverCardId: getCardId(template.coverStarterId) },
    ]);
});

it.each([
    ["en", "Wash hands"],
    ["ja", "てあらい"],
])("names the set in %s", (language, expected) => {
    expect(applyTemplate(seed, { language }).stepSets[0].name).toBe(expected);
});

it.each(["soap", "wash-hands"])("restores the deleted card %s to the end of the starter page", (starterId) => {
    const database = applyTemplate(deleteCard(seed, getCardId(starterId), TIMESTAMP));

    expect(findCard(database, database.pages[0].cardIds.at(-1))).toEqual(findCard(seed, getCardId(starterId)));
});

it("restores cards as unfiled when the starter page was deleted", () => {
    const { cards, pages } = applyTemplate(buildDatabase({ pages: [buildPage("Home")] }));

    expect([cards.length, pages]).toEqual([9, [buildPage("Home")]]);
});

it("keeps the user's changes to a starter card", () => {
    const database = setCardVoice(seed, getCardId("soap"), "media/soap-1.m4a", TIMESTAMP);

    expect(applyTemplate(database).cards).toBe(database.cards);
});
