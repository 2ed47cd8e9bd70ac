import { createStore } from "zustand";
import type { StepRun } from "@/models/stepRun";
import type { PlaybackActions } from "./playbackStore";
import type { StoreContext } from "./storeContext";

export interface StepRunState {
    run: StepRun | null;
}

export function createStepRunStore() {
    return createStore<StepRunState>(() => ({ run: null }));
}

export function createStepRunActions({ stepRunStore }: StoreContext, playbackActions: PlaybackActions) {
    return {
        resetStepRun(): void {
            playbackActions.stopPlayback();
            stepRunStore.setState(stepRunStore.getInitialState());
        },
    };
}
