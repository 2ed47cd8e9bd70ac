import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { showToast } from "@/components/dialog/ToastHost";
import { useActions } from "@/hooks/useStores";

/** Call the result once a passcode is set. It turns on both edit locks and leaves Settings, which relocks it. */
export function useLockEverything(): () => void {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { updatePreferences } = useActions();

    return function lockEverything() {
        if (!updatePreferences({ cardEditLock: true, stepsEditLock: true })) return;
        showToast(t("settings.lockEverything.done"));
        navigation.navigate("TopTab");
    };
}
