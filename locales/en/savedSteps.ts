export const savedSteps = {
    title: "Saved steps",
    new: "New",
    untitledName: "Untitled steps",
    readyMade: "Ready-made steps",
    emptyTitle: "No saved steps",
    emptyMessage: "Start with ready-made steps, or make your own.",
    emptyLockedMessage: "Steps can be added once the steps edit lock is off.",
};
