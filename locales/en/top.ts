export const top = {
    steps: "Steps",
    stepsHint: "One step at a time",
    help: "Help",
    backToSteps: "Back to steps",
};
