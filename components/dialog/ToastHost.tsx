import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import ToastManager, { Toast } from "toastify-react-native";
import { Icon } from "@/components/icon/Icon";
import { AppText } from "@/components/text/AppText";
import { FLOATING_SHADOW } from "@/theme/metrics";

const TOAST_DURATION_MS = 4000;
/** Clears the header, whose buttons the message often asks for. */
const TOAST_TOP_OFFSET = 68;

/** Replaces the visible toast. */
export function showToast(message: string): void {
    Toast.show({ type: "info", text1: message });
    AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
    Toast.hide();
}

function renderToast({ text1 }: { text1?: string }) {
    return (
        <View
            className="mx-4 max-w-dialog flex-row items-center gap-3 rounded-group bg-text px-4 py-3"
            style={{ boxShadow: FLOATING_SHADOW }}
        >
            <Icon name="information-circle" color="white" />
            <AppText variant="subhead" color="white" className="shrink">
                {text1}
            </AppText>
        </View>
    );
}

/** Toasts show at the top, away from the learner's controls, and take no touches. */
export function ToastHost() {
    const insets = useSafeAreaInsets();

    return (
        <View className="pointer-events-none absolute inset-0">
            <ToastManager
                useModal={false}
                showProgressBar={false}
                duration={TOAST_DURATION_MS}
                topOffset={insets.top + TOAST_TOP_OFFSET}
                config={{ info: renderToast }}
            />
        </View>
    );
}
