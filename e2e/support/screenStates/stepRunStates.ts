import { swipeTarget } from "../touch";
import type { AppDriver } from "./appDriver";
import { openSteps } from "./topStates";
import type { ScreenStates } from "./types";

const GET_DRESSED_STEP_COUNT = 6;

/** Opens Steps and swipes `doneCount` steps. Unlike the Finished button, a swipe can be repeated at once. */
async function completeSteps(app: AppDriver, doneCount: number) {
    const { page } = app;
    const focusedStep = page
        .getByRole("button")
        .filter({ has: page.getByTestId("tile-border") })
        .last();
    await openSteps(app);
    for (let index = 0; index < doneCount; index++) {
        await swipeTarget(page, focusedStep, { dx: 150 });
        await page.locator(`[role=progressbar][aria-valuenow="${index + 1}"]`).waitFor();
    }
}

function listRunButtons({ t }: AppDriver): string[] {
    return [t("steps.goBack"), t("steps.finished"), t("steps.say")];
}

function listFocusedStepButtons(app: AppDriver, starterId: string): string[] {
    const stepLabel = app.t("steps.nowStep", { name: app.getCardName(starterId) });
    return [...listRunButtons(app), app.t("steps.closeUp"), stepLabel];
}

function getRewardLabel(app: AppDriver, starterId: string): string {
    return app.t("steps.reward", { name: app.getCardName(starterId) });
}

function listAllDoneButtons(app: AppDriver): string[] {
    return [...listRunButtons(app), app.t("steps.restart"), getRewardLabel(app, "play"), getRewardLabel(app, "book")];
}

export const STEP_RUN_STATES: ScreenStates = {
    "steps-list": {
        open: (app) => completeSteps(app, 1),
        listLearnerButtons: (app) => [
            ...listRunButtons(app),
            app.t("steps.closeUp"),
            app.t("steps.step", { number: 2, name: app.getCardName("water-on") }),
        ],
    },
    "steps-now-and-next": {
        settings: { stepsLayout: "nowAndNext" },
        open: (app) => completeSteps(app, 3),
        listLearnerButtons: (app) => [
            ...listFocusedStepButtons(app, "soap"),
            app.t("steps.nextStep", { name: app.getCardName("rub-hands") }),
        ],
    },
    "steps-one-step-timer": {
        settings: { stepsLayout: "oneStep", openStepSetId: "Brush teeth" },
        open: (app) => completeSteps(app, 2),
        listLearnerButtons: (app) => listFocusedStepButtons(app, "brush-top"),
    },
    "steps-small-phone": {
        viewport: { width: 320, height: 568 },
        settings: { stepsLayout: "nowAndNext" },
        open: (app) => completeSteps(app, 1),
        listLearnerButtons: (app) => listFocusedStepButtons(app, "water-on"),
    },
    "steps-landscape": {
        viewport: { width: 844, height: 390 },
        open: (app) => completeSteps(app, 1),
        listLearnerButtons: (app) => listFocusedStepButtons(app, "water-on"),
    },
    "steps-tablet": {
        viewport: { width: 1180, height: 820 },
        open: (app) => completeSteps(app, 3),
        listLearnerButtons: (app) => listFocusedStepButtons(app, "soap"),
    },
    "close-up": {
        async open(app) {
            await completeSteps(app, 1);
            await app.tapButton(app.t("steps.closeUp"));
            await app.waitForText(app.t("common.close"));
        },
        listLearnerButtons: ({ t }) => [t("common.close")],
    },
    say: {
        async open(app) {
            await openSteps(app);
            await app.tapButton(app.t("steps.say"));
            await app.waitForText(app.getCardName("help"));
        },
        listLearnerButtons: (app) => [app.t("top.backToSteps"), app.getCardName("help")],
    },
    "all-done": {
        settings: { stepsLayout: "oneStep", openStepSetId: "Get dressed" },
        open: (app) => completeSteps(app, GET_DRESSED_STEP_COUNT),
        listLearnerButtons: listAllDoneButtons,
    },
    "reward-chosen": {
        settings: { stepsLayout: "oneStep", openStepSetId: "Get dressed" },
        async open(app) {
            await completeSteps(app, GET_DRESSED_STEP_COUNT);
            await app.tapButton(getRewardLabel(app, "play"));
            await app.page.getByTestId("tile-border").waitFor();
        },
        listLearnerButtons: listAllDoneButtons,
    },
};
