import * as z from "zod/mini";
import { getMediaPaths } from "./card";
import { cardFormValuesSchema } from "./cardForm";
import { manualFormValuesSchema } from "./manualForm";
import { getVisualPaths } from "./visual";

/** An unsaved form. It is stored because the system can end the app, and a camera photo has no other copy. */
export const pendingDraftSchema = z.discriminatedUnion("type", [
    z.object({
        type: z.literal("card"),
        cardId: z.optional(z.string()),
        appendToStepSetId: z.optional(z.string()),
        values: cardFormValuesSchema,
    }),
    z.object({ type: z.literal("manual"), values: manualFormValuesSchema }),
]);

export type PendingDraft = z.infer<typeof pendingDraftSchema>;

export function getDraftMediaPaths({ type, values }: PendingDraft): string[] {
    if (type === "manual") return values.steps.flatMap((step) => getVisualPaths(step.visual));
    return getMediaPaths({ ...values.visual, voicePath: values.voicePath });
}
