import { AccessibilityInfo } from "react-native";

/** react-native-web lacks `sendAccessibilityEvent`, with which the app moves the focus of VoiceOver and TalkBack. */
export function installAccessibilityEvents(): void {
    AccessibilityInfo.sendAccessibilityEvent = () => {};
}
