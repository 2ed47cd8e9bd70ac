import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "@/app/App";
import { catchPlayRejections } from "./catchPlayRejections";
import { installAccessibilityEvents } from "./installAccessibilityEvents";
import { installPhoneStyles } from "./installPhoneStyles";
import { installTouchHandling } from "./installTouchHandling";
import { createPreviewServices } from "./services/createPreviewServices";
import { startFileStoreWorker } from "./services/fileStore";

async function startPreview(): Promise<void> {
    installAccessibilityEvents();
    installPhoneStyles();
    installTouchHandling();
    catchPlayRejections();
    await startFileStoreWorker();

    const services = createPreviewServices();
    registerRootComponent(() => createElement(App, { services }));
}

void startPreview();
