import { useEffect, useRef } from "react";
import { Keyboard, ScrollView, TextInput, type ScrollViewProps } from "react-native";
import { GUTTER } from "@/theme/metrics";

/** Scrolls to the focused input once the keyboard has reduced the height. Only Android's scroll view does that itself. */
export function FormScrollView(props: Omit<ScrollViewProps, "onLayout" | "onScroll">) {
    const scrollRef = useRef<ScrollView>(null);
    const viewportHeightRef = useRef(0);
    const offsetRef = useRef(0);

    useEffect(() => {
        function scrollToFocusedInput(): void {
            const scrollView = scrollRef.current?.getNativeScrollRef();
            if (!scrollView) return;

            TextInput.State.currentlyFocusedInput()?.measureLayout(scrollView, (_x, y, _width, height) => {
                const minOffset = y + height + GUTTER - viewportHeightRef.current;
                if (minOffset > offsetRef.current) scrollRef.current?.scrollTo({ y: minOffset });
            });
        }

        const subscription = Keyboard.addListener("keyboardDidShow", scrollToFocusedInput);
        return () => subscription.remove();
    }, []);

    return (
        <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={16}
            onLayout={(event) => (viewportHeightRef.current = event.nativeEvent.layout.height)}
            onScroll={(event) => (offsetRef.current = event.nativeEvent.contentOffset.y)}
            {...props}
        />
    );
}
