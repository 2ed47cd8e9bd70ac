import { FlashList } from "@shopify/flash-list";
import { useCallback, useState } from "react";
import { useDatabase, useOpenStepSet } from "@/hooks/useStores";
import { StepSetRow } from "./StepSetRow";

/** At most one row shows its swipe actions. */
export function StepSetList() {
    const stepSets = useDatabase((database) => database.stepSets);
    const openStepSet = useOpenStepSet();
    const [swipedStepSetId, setSwipedStepSetId] = useState<string | null>(null);

    const handleSwipedChange = useCallback((stepSetId: string, isSwiped: boolean) => {
        if (isSwiped) setSwipedStepSetId(stepSetId);
        else setSwipedStepSetId((currentId) => (currentId === stepSetId ? null : currentId));
    }, []);

    return (
        <FlashList
            data={stepSets}
            keyExtractor={(stepSet) => stepSet.id}
            maintainVisibleContentPosition={{ disabled: true }}
            onScrollBeginDrag={() => setSwipedStepSetId(null)}
            renderItem={({ item: stepSet }) => (
                <StepSetRow
                    stepSet={stepSet}
                    isOpen={stepSet.id === openStepSet?.id}
                    isSwiped={stepSet.id === swipedStepSetId}
                    onSwipedChange={handleSwipedChange}
                />
            )}
        />
    );
}
