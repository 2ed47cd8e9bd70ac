import * as z from "zod/mini";
import { MAX_CARD_NAME_LENGTH, MAX_STEP_SET_NAME_LENGTH } from "@/constants/limits";
import { EMPTY_CARD_CONTENT, type CardContent } from "./card";
import type { Language } from "./language";
import { isBlank, sanitizeName } from "./name";
import { createNameSchema } from "./nameSchema";
import { visualSchema } from "./visual";

const stepValuesSchema = z.object({ name: z.string(), visual: visualSchema });

/** The shape of the Steps from photos form, which an incomplete draft also has. */
export const manualFormValuesSchema = z.object({ name: z.string(), steps: z.array(stepValuesSchema) });

export type ManualFormValues = z.infer<typeof manualFormValuesSchema>;

/** The rules for saving. Every name has a default, so none is required. */
export const manualFormSchema = z.object({
    name: createNameSchema(MAX_STEP_SET_NAME_LENGTH, { isRequired: false }),
    steps: z.array(z.extend(stepValuesSchema, { name: createNameSchema(MAX_CARD_NAME_LENGTH, { isRequired: false }) })),
});

/** A typed name is stored in `cardLanguage`. A blank one gets its default in both languages. */
export function createStepContents(
    steps: ManualFormValues["steps"],
    cardLanguage: Language,
    getDefaultName: (stepNumber: number, language: Language) => string,
): CardContent[] {
    return steps.map(({ name, visual }, index) => ({
        ...EMPTY_CARD_CONTENT,
        ...visual,
        nameByLang: isBlank(name)
            ? { en: getDefaultName(index + 1, "en"), ja: getDefaultName(index + 1, "ja") }
            : { [cardLanguage]: sanitizeName(name) },
    }));
}
