export const pageMenu = {
    addPage: "Add page",
    renamePage: "Rename page",
    deletePage: "Delete page",
    deleteTitle: "Delete “{{name}}”?",
    deleteMessage: "Its cards are kept. Cards that are on no other page go to Unfiled.",
};
