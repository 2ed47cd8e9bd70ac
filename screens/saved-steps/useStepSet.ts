import { useDatabase } from "@/hooks/useStores";

export function useStepSet(stepSetId: string) {
    return useDatabase(({ stepSets }) => stepSets.find((stepSet) => stepSet.id === stepSetId));
}
