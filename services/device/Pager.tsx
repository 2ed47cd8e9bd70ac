import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import PagerView from "react-native-pager-view";
import type { PagerProps } from "../types";

export function Pager({ pageIndex, onPageIndexChange, isSwipeEnabled, children }: PagerProps) {
    const pagerRef = useRef<PagerView>(null);
    // The native pager also reports selections that come from mounting and from setPageWithoutAnimation.
    const hasSwipedRef = useRef(false);
    const nativePageIndexRef = useRef(pageIndex);
    const pageCountRef = useRef(children.length);

    useEffect(() => {
        // iOS rebuilds the pager when the page count changes, and loses its selection.
        if (pageIndex === nativePageIndexRef.current && children.length === pageCountRef.current) return;
        hasSwipedRef.current = false;
        nativePageIndexRef.current = pageIndex;
        pageCountRef.current = children.length;
        pagerRef.current?.setPageWithoutAnimation(pageIndex);
    }, [pageIndex, children.length]);

    function handlePageSelected(selectedIndex: number): void {
        if (!hasSwipedRef.current || selectedIndex === nativePageIndexRef.current) return;
        nativePageIndexRef.current = selectedIndex;
        onPageIndexChange(selectedIndex);
    }

    return (
        <PagerView
            ref={pagerRef}
            style={styles.fill}
            initialPage={pageIndex}
            scrollEnabled={isSwipeEnabled}
            onPageScrollStateChanged={({ nativeEvent }) => {
                if (nativeEvent.pageScrollState === "dragging") hasSwipedRef.current = true;
            }}
            onPageSelected={({ nativeEvent }) => handlePageSelected(nativeEvent.position)}
        >
            {children.map((page) => (
                <View key={page.key} style={styles.fill} collapsable={false}>
                    {page}
                </View>
            ))}
        </PagerView>
    );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
