import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";
import { recordScrollOffset, type ScrollControl } from "@/components/drag/scrollControl";

/**
 * Tracks a FlashList's offset and connects the list to `control`, which may pass from one mounted list to another.
 * A new `searchQuery` scrolls to the first match.
 */
export function useListScroll<Item>(control: ScrollControl | undefined, searchQuery: string | undefined) {
    const listRef = useRef<FlashListRef<Item>>(null);
    const offsetRef = useRef(0);

    useEffect(() => {
        control?.scrollRef(listRef.current?.getNativeScrollRef());
        control?.offset.set(offsetRef.current);
    }, [control]);

    useEffect(() => {
        if (offsetRef.current > 0) listRef.current?.scrollToTop();
    }, [searchQuery]);

    function handleScroll({ nativeEvent: { contentOffset } }: NativeSyntheticEvent<NativeScrollEvent>): void {
        // A list scrolls along one axis, so the other term is 0.
        offsetRef.current = contentOffset.x + contentOffset.y;
        if (control) recordScrollOffset(control, offsetRef.current);
    }

    return { listRef, handleScroll, getScrollOffset: () => offsetRef.current };
}
