import * as z from "zod/mini";
import { cardFormValuesSchema } from "./cardForm";
import { manualFormValuesSchema } from "./manualForm";

/** A form that is stored while the camera or the album is open, because Android can end the app meanwhile. */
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
