export const recordVoices = {
    title: "Record voices",
    progress: "Card {{cardNumber}} of {{cardCount}}",
    hint: "Tap, then say the name",
    skip: "Skip",
    saved: "Saved: {{name}}",
    nothingSaved: "Each voice is saved when you stop",
    recordAgain: "Record again",
    notNow: "Not now",
    emptyTitle: "No cards need a voice",
    emptyMessage: "To change a voice, edit its card in Gallery.",
};
