import { useNavigation } from "@react-navigation/native";
import { useSinglePress } from "@/hooks/useSinglePress";
import { useStores } from "@/hooks/useStores";
import { UserError } from "@/models/userError";
import type { Services } from "@/services/types";
import { isSettingsLocked } from "@/stores/applyChange";
import type { Stores } from "@/stores/createStores";

/** `helpUrl` is the English page. The Japanese page is in the same directory. */
function getLocalizedHelpUrl({ helpUrl, getDeviceLanguage }: Services): string {
    return getDeviceLanguage() === "ja" ? helpUrl.replace(/\/(index\.html)?$/, "/ja.html") : helpUrl;
}

export async function openHelpPage({ services, reportError }: Stores): Promise<void> {
    try {
        await services.linking.openUrl(getLocalizedHelpUrl(services));
    } catch (cause) {
        reportError(new UserError("helpOffline", { cause }));
    }
}

/** The browser takes the learner out of the app, so Help needs the passcode while Settings is locked. */
export function useOpenHelp(): () => Promise<void> {
    const navigation = useNavigation();
    const stores = useStores();

    return useSinglePress(async () => {
        const isOnline = await stores.services.network.isOnline().catch(() => false);
        // The user can leave Top while the connection is being checked.
        if (!navigation.isFocused()) return;

        if (!isOnline) stores.reportError(new UserError("helpOffline"));
        else if (isSettingsLocked(stores)) navigation.navigate("HelpPasscode");
        else await openHelpPage(stores);
    });
}
