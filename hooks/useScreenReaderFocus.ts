import { useEffect, useRef } from "react";
import { AccessibilityInfo, type Text } from "react-native";

/** Returns a ref for the text that takes the focus of VoiceOver and TalkBack when the component mounts. */
export function useScreenReaderFocus() {
    const textRef = useRef<Text>(null);

    useEffect(() => {
        // The native view may not exist until the next frame.
        const frameId = requestAnimationFrame(() => {
            if (textRef.current) AccessibilityInfo.sendAccessibilityEvent(textRef.current, "focus");
        });
        return () => cancelAnimationFrame(frameId);
    }, []);

    return textRef;
}
