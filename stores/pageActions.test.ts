import { UNFILED_PAGE_ID } from "@/models/page";
import { launchApp } from "@/test/faults/harness";
import { listPaths } from "@/test/faults/queries";
import { selectUnfiledCardIds } from "./selectors";

it("movePage reorders and renumbers the pages", async () => {
    const app = await launchApp();
    const pageId = app.actions.addPage("School");

    app.actions.movePage(1, 0);

    expect(app.getDatabase().pages).toMatchObject([{ id: pageId, order: 0 }, { order: 1 }]);
});

it("deletePage keeps its cards as unfiled", async () => {
    const app = await launchApp();
    app.actions.addPage("School");

    app.actions.deletePage("My cards");

    expect(selectUnfiledCardIds(app.getDatabase())).toEqual(["Soap", "Towel"]);
});

it("deletePage reports lastPage for the only page", async () => {
    const app = await launchApp();

    app.actions.deletePage("My cards");

    expect(app.errors).toEqual(["lastPage"]);
});

it("removeCardFromPage keeps the media of the unfiled card", async () => {
    const app = await launchApp();

    app.actions.removeCardFromPage("Soap", "My cards");
    await app.actions.flushWrites();

    expect(listPaths(app.device, "media")).toContain("media/Soap-1.jpg");
});

it("moveCardToPage files an unfiled card", async () => {
    const app = await launchApp();
    app.actions.removeCardFromPage("Soap", "My cards");

    app.actions.moveCardToPage("Soap", UNFILED_PAGE_ID, "My cards");

    expect(app.getDatabase().pages[0].cardIds).toEqual(["Towel", "Soap"]);
});

it("moveCardWithinPage reorders the page", async () => {
    const app = await launchApp();

    app.actions.moveCardWithinPage("My cards", 0, 1);

    expect(app.getDatabase().pages[0].cardIds).toEqual(["Towel", "Soap"]);
});
