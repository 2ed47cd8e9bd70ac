import { createStore } from "zustand";
import type { Card } from "@/models/card";
import { findCard } from "@/models/database";
import { hasSameItems } from "@/models/list";
import { completeStep, createStepRun, focusStep, isRunComplete, revertStep, type StepRun } from "@/models/stepRun";
import type { PlaybackActions } from "./playbackStore";
import { selectOpenStepSet } from "./selectors";
import type { StoreContext } from "./storeContext";

export interface StepRunState {
    /** False until Steps is shown. Until then `run` has no step set, and renders like a new run. */
    isStarted: boolean;
    run: StepRun;
    /** The steps that the indexes in `run` refer to. */
    cardIds: string[];
    /** When the focused step's timer started. It is wall-clock time, which also advances while the device sleeps. */
    focusTimeMs: number;
    /** The step that the list scrolls to. Each new object is one request; touching a step makes none. */
    scrollTarget: { index: number };
    chosenRewardCardId: string | null;
}

export function getStepTileKey(index: number): string {
    return `step/${index}`;
}

export function getRewardTileKey(cardId: string): string {
    return `reward/${cardId}`;
}

export function createStepRunStore() {
    return createStore<StepRunState>(() => ({
        isStarted: false,
        run: createStepRun(""),
        cardIds: [],
        focusTimeMs: 0,
        scrollTarget: { index: 0 },
        chosenRewardCardId: null,
    }));
}

/** Each action starts its voice before it sets any state, so that no render delays the sound. */
export function createStepRunActions(context: StoreContext, { playCard, stopMovie, stopPlayback }: PlaybackActions) {
    const { services, databaseStore, settingsStore, playbackStore, stepRunStore } = context;

    function getOpenStepSet() {
        return selectOpenStepSet(databaseStore.getState(), settingsStore.getState().openStepSetId);
    }

    function resetStepRun(): void {
        stopPlayback();
        stepRunStore.setState(stepRunStore.getInitialState());
    }

    function resetStaleRun(): void {
        const { isStarted, run, cardIds } = stepRunStore.getState();
        if (!isStarted) return;
        const stepSet = getOpenStepSet();
        if (stepSet?.id !== run.stepSetId || !hasSameItems(stepSet.cardIds, cardIds)) resetStepRun();
    }

    databaseStore.subscribe(resetStaleRun);
    settingsStore.subscribe(resetStaleRun);

    function playStep(index: number, options: { playsMovie: boolean }): void {
        const cardId = stepRunStore.getState().cardIds[index];
        const card = cardId && findCard(databaseStore.getState(), cardId);
        if (card) playCard(card, getStepTileKey(index), options);
    }

    function moveFocus(index: number): void {
        const { run } = stepRunStore.getState();
        const nextRun = focusStep(run, index);
        if (nextRun === run) return;
        // A movie plays only on the focused step, whose tile may be the only one shown.
        if (playbackStore.getState().movieTileKey === getStepTileKey(run.focusedIndex)) stopMovie();
        stepRunStore.setState({ run: nextRun, focusTimeMs: Date.now() });
    }

    /** Applies a completion or a reversion: the focused step speaks, scrolls into view and starts its timer. */
    function applyProgress(run: StepRun): void {
        if (isRunComplete(run, stepRunStore.getState().cardIds.length)) stopPlayback();
        else playStep(run.focusedIndex, { playsMovie: false });

        stepRunStore.setState({
            run,
            focusTimeMs: Date.now(),
            scrollTarget: { index: run.focusedIndex },
            chosenRewardCardId: null,
        });
    }

    return {
        resetStepRun,
        playStep,
        focusStep: moveFocus,

        startStepRun(): void {
            const stepSet = getOpenStepSet();
            if (!stepSet) return;
            // Stores the fallback, so that reordering the step sets does not open another one.
            if (stepSet.id !== settingsStore.getState().openStepSetId) {
                settingsStore.setState({ openStepSetId: stepSet.id });
            }
            stepRunStore.setState({
                isStarted: true,
                run: createStepRun(stepSet.id),
                cardIds: stepSet.cardIds,
                focusTimeMs: Date.now(),
                scrollTarget: { index: 0 },
            });
        },

        playAndFocusStep(index: number): void {
            playStep(index, { playsMovie: true });
            moveFocus(index);
        },

        completeStep(index: number): void {
            const { run, cardIds } = stepRunStore.getState();
            const nextRun = completeStep(run, index, cardIds.length);
            if (nextRun === run) return;
            applyProgress(nextRun);
            services.haptics.playLightImpact();
        },

        revertStep(): void {
            const { run } = stepRunStore.getState();
            const nextRun = revertStep(run);
            if (nextRun !== run) applyProgress(nextRun);
        },

        chooseReward(card: Card): void {
            playCard(card, getRewardTileKey(card.id), { playsMovie: true });
            stepRunStore.setState({ chosenRewardCardId: card.id });
        },
    };
}
