import type { StoreContext } from "./storeContext";

/** Selecting a step set or a page changes no record, so no lock applies. */
export function createSelectionActions({ settingsStore, sessionStore }: StoreContext) {
    function setLastViewedPage(pageId: string): void {
        sessionStore.setState({ lastViewedPageId: pageId });
    }

    return {
        setLastViewedPage,
        openStepSet: (stepSetId: string) => settingsStore.setState({ openStepSetId: stepSetId }),
        openGalleryPage: (pageId: string) => sessionStore.setState({ galleryPageId: pageId, lastViewedPageId: pageId }),
        openTalkPage(pageId: string): void {
            settingsStore.setState({ talkPageId: pageId });
            setLastViewedPage(pageId);
        },
    };
}
