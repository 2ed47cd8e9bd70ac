import { zodResolver } from "@hookform/resolvers/zod";
import { useMemo, useState } from "react";
import { useForm, type Control, type UseFormReturn } from "react-hook-form";
import { useCard, useDatabase, useSession, useSetting } from "@/hooks/useStores";
import { createCardFormSchema, getCardFormValues, getNewCardFormValues, type CardFormValues } from "@/models/cardForm";

export type CardEditorParams = {
    /** Without it the editor creates a card. */
    cardId?: string;
    /** The step set that receives the new card as its last step. */
    appendToStepSetId?: string;
    /** The draft that was open when the previous launch ended. */
    recoveredValues?: CardFormValues;
};

export type CardForm = UseFormReturn<CardFormValues>;
export type CardFormControl = Control<CardFormValues>;

export function useCardForm({ cardId, recoveredValues }: CardEditorParams): CardForm {
    const card = useCard(cardId);
    const pages = useDatabase((database) => database.pages);
    const lastViewedPageId = useSession((session) => session.lastViewedPageId);
    const cardLanguage = useSetting("cardLanguage");

    const [defaultValues] = useState(() => {
        if (recoveredValues) return recoveredValues;
        return card ? getCardFormValues(card, pages, cardLanguage) : getNewCardFormValues(pages, lastViewedPageId);
    });
    const resolver = useMemo(() => zodResolver(createCardFormSchema(cardLanguage)), [cardLanguage]);

    return useForm<CardFormValues>({ defaultValues, resolver });
}
