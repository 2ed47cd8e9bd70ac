import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import PagerView, { type PagerViewOnPageSelectedEvent } from "react-native-pager-view";
import type { PagerProps } from "../types";

/** Makes a controlled component of the native pager, which keeps its own selection. */
export function Pager({ pageIndex, onPageIndexChange, isSwipeEnabled, children }: PagerProps) {
    const pagerRef = useRef<PagerView>(null);
    const swipedIndexRef = useRef<number | null>(null);
    const isSelectionPendingRef = useRef(false);

    // The page count is a dependency because iOS rebuilds the pager when it changes.
    useEffect(() => {
        // Selecting the page that a swipe has just reached would cut its animation short.
        const isSwipeResult = swipedIndexRef.current === pageIndex;
        swipedIndexRef.current = null;
        if (isSwipeResult) return;

        // Android ignores the index of a page that is not mounted natively yet.
        isSelectionPendingRef.current = true;
        const frameId = requestAnimationFrame(() => {
            isSelectionPendingRef.current = false;
            pagerRef.current?.setPageWithoutAnimation(pageIndex);
        });
        return () => cancelAnimationFrame(frameId);
    }, [pageIndex, children.length]);

    function handlePageSelected({ nativeEvent: { position } }: PagerViewOnPageSelectedEvent): void {
        if (position === pageIndex || isSelectionPendingRef.current) return;
        swipedIndexRef.current = position;
        onPageIndexChange(position);
    }

    return (
        <PagerView
            ref={pagerRef}
            style={styles.pager}
            initialPage={pageIndex}
            scrollEnabled={isSwipeEnabled}
            onPageSelected={handlePageSelected}
        >
            {children.map((page) => (
                <View key={page.key}>{page}</View>
            ))}
        </PagerView>
    );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
