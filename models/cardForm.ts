import * as z from "zod/mini";
import { MAX_CARD_NAME_LENGTH, MAX_CARD_TEXT_LENGTH } from "@/constants/limits";
import { cardSchema, DEFAULT_CARD_COLOR, getBundledImageId, getCardName, type Card, type CardContent } from "./card";
import { LANGUAGES, type Language } from "./language";
import { findNameIssue, isBlank, truncateName } from "./name";
import { createNameSchema } from "./nameSchema";
import { UNFILED_PAGE_ID, type Page } from "./page";
import { TEXT_VISUAL, visualSchema } from "./visual";

export const CARD_COLORS = [
    { name: "white", value: DEFAULT_CARD_COLOR },
    { name: "yellow", value: "#FFE066" },
    { name: "pink", value: "#FFC2D4" },
    { name: "red", value: "#C62828" },
    { name: "green", value: "#2E7D32" },
    { name: "blue", value: "#1565C0" },
    { name: "black", value: "#1F2937" },
] as const;

/** The shape of the form, which an incomplete draft also has. */
export const cardFormValuesSchema = z.object({
    nameByLang: z.object({ en: z.string(), ja: z.string() }),
    /** With "none", the card is a text card that shows its name. */
    visualSource: z.enum(["none", "album", "camera", "text", "imageLibrary"]),
    visual: visualSchema,
    text: z.string(),
    bgColor: cardSchema.shape.bgColor,
    voicePath: cardSchema.shape.voicePath,
    timerSeconds: cardSchema.shape.timerSeconds,
    pageIds: z.array(z.string()),
});

export type CardFormValues = z.infer<typeof cardFormValuesSchema>;
export type VisualSource = CardFormValues["visualSource"];
type NameByLang = CardFormValues["nameByLang"];

/** The rules for saving. Only the name in `cardLanguage` is required. */
export function createCardFormSchema(cardLanguage: Language) {
    const nameByLang = z.object({
        en: createNameSchema(MAX_CARD_NAME_LENGTH, { isRequired: cardLanguage === "en" }),
        ja: createNameSchema(MAX_CARD_NAME_LENGTH, { isRequired: cardLanguage === "ja" }),
    });

    return z.extend(cardFormValuesSchema, { nameByLang }).check(
        z.superRefine(({ visualSource, text }, context) => {
            const issue = visualSource === "text" && findNameIssue(text, MAX_CARD_TEXT_LENGTH);
            if (issue) context.addIssue({ code: "custom", path: ["text"], message: issue });
        }),
    );
}

/** The page last viewed is selected. The first page replaces one that is unknown or deleted. */
export function getNewCardFormValues(pages: Page[], lastViewedPageId: string | null): CardFormValues {
    const initialPage = pages.find((page) => page.id === lastViewedPageId) ?? pages[0];
    return {
        nameByLang: { en: "", ja: "" },
        visualSource: "none",
        visual: TEXT_VISUAL,
        text: "",
        bgColor: DEFAULT_CARD_COLOR,
        voicePath: null,
        timerSeconds: null,
        pageIds: initialPage && lastViewedPageId !== UNFILED_PAGE_ID ? [initialPage.id] : [],
    };
}

/** A card does not store its source. One that only shows its name gets "none", so that a rename updates its text. */
function inferVisualSource(card: Card, cardLanguage: Language): VisualSource {
    if (card.visualPath !== null) return getBundledImageId(card.visualPath) ? "imageLibrary" : "album";
    const showsOnlyName = card.text === getCardName(card, cardLanguage) && card.bgColor === DEFAULT_CARD_COLOR;
    return showsOnlyName ? "none" : "text";
}

export function getCardFormValues(card: Card, pages: Page[], cardLanguage: Language): CardFormValues {
    const { nameByLang, visualType, visualPath, thumbnailPath, bgColor, voicePath, timerSeconds } = card;
    return {
        nameByLang: { en: nameByLang.en ?? "", ja: nameByLang.ja ?? "" },
        visualSource: inferVisualSource(card, cardLanguage),
        visual: { visualType, visualPath, thumbnailPath },
        text: card.text ?? "",
        bgColor,
        voicePath,
        timerSeconds,
        pageIds: pages.filter((page) => page.cardIds.includes(card.id)).map((page) => page.id),
    };
}

/** The preview passes values that are not validated, so overlong text is truncated. */
export function createCardContent(values: CardFormValues, cardLanguage: Language): CardContent {
    const { visual, visualSource, bgColor, voicePath, timerSeconds } = values;
    const nameByLang: CardContent["nameByLang"] = {};
    for (const language of LANGUAGES) {
        const name = truncateName(values.nameByLang[language], MAX_CARD_NAME_LENGTH);
        if (!isBlank(name)) nameByLang[language] = name;
    }
    const displayedText = visualSource === "text" ? values.text : getCardName({ nameByLang }, cardLanguage);
    const text = visual.visualType === "text" ? truncateName(displayedText, MAX_CARD_TEXT_LENGTH) : null;
    return { nameByLang, ...visual, text, bgColor, voicePath, timerSeconds };
}

/** The image catalog's English names are in lowercase, and some exceed the limit. */
function formatSuggestion(suggestion: string): string {
    return truncateName(suggestion.charAt(0).toUpperCase() + suggestion.slice(1), MAX_CARD_NAME_LENGTH);
}

/** Fills in each name that is blank, or that still has the value which `previousSuggestions` gave it. */
export function fillEmptyNames(names: NameByLang, suggestions: NameByLang, previousSuggestions?: NameByLang) {
    const filledNames = { ...names };
    for (const language of LANGUAGES) {
        const previousName = formatSuggestion(previousSuggestions?.[language] ?? "");
        if (isBlank(names[language]) || names[language] === previousName) {
            filledNames[language] = formatSuggestion(suggestions[language]);
        }
    }
    return filledNames;
}

/** Returns the first of `pageIds` in the order of `pages`, or Unfiled when there is none. */
export function getFirstSelectedPageId(pages: Page[], pageIds: string[]): string {
    return pages.find((page) => pageIds.includes(page.id))?.id ?? UNFILED_PAGE_ID;
}
