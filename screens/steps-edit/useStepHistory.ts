import { useState } from "react";
import { useActions } from "@/hooks/useStores";
import { hasSameItems } from "@/models/list";
import type { StepSet } from "@/models/stepSet";

/** Records each list of steps that the set has while mounted, so a step that the card editor appends is undone too. */
export function useStepHistory({ id, cardIds }: StepSet) {
    const { setStepSetContent } = useActions();
    const [history, setHistory] = useState([cardIds]);
    if (!hasSameItems(history.at(-1) ?? [], cardIds)) setHistory([...history, cardIds]);
    const previousCardIds = history.at(-2);

    function undoChange(): void {
        if (previousCardIds && setStepSetContent(id, { cardIds: previousCardIds })) setHistory(history.slice(0, -1));
    }

    return { canUndo: previousCardIds !== undefined, undoChange };
}
