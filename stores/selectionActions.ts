import type { StoreContext } from "./storeContext";

/** Selecting a step set or a page changes no record, so no lock applies. */
export function createSelectionActions({ settingsStore, sessionStore }: StoreContext) {
    return {
        setLastViewedPage: (pageId: string) => sessionStore.setState({ lastViewedPageId: pageId }),
        openStepSet: (stepSetId: string) => settingsStore.setState({ openStepSetId: stepSetId }),
        openGalleryPage: (pageId: string) => sessionStore.setState({ galleryPageId: pageId, lastViewedPageId: pageId }),
        openTalkPage: (pageId: string) => settingsStore.setState({ talkPageId: pageId }),
    };
}
