import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";
import { recordScrollOffset, type ScrollControl } from "@/components/drag/scrollControl";

/** Tracks a FlashList's offset and connects the list to `control`, which may pass from one mounted list to another. */
export function useListScroll<Item>(control: ScrollControl | undefined) {
    const listRef = useRef<FlashListRef<Item>>(null);
    const offsetRef = useRef(0);

    useEffect(() => {
        control?.scrollRef(listRef.current?.getNativeScrollRef());
        control?.offset.set(offsetRef.current);
    }, [control]);

    function handleScroll({ nativeEvent: { contentOffset } }: NativeSyntheticEvent<NativeScrollEvent>): void {
        // A list scrolls along one axis, so the other term is 0.
        offsetRef.current = contentOffset.x + contentOffset.y;
        if (control) recordScrollOffset(control, offsetRef.current);
    }

    return { listRef, handleScroll, getScrollOffset: () => offsetRef.current };
}
