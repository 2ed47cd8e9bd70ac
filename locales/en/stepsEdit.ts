export const stepsEdit = {
    undo: "Undo",
    newCard: "New card",
    recordVoices: "Record voices",
    addHint: "Drag a card here, or tap it",
    fullHint: "Remove a step to add another",
};
