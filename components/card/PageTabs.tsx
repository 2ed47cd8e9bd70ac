import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
    Platform,
    ScrollView,
    useWindowDimensions,
    View,
    type NativeScrollEvent,
    type NativeSyntheticEvent,
} from "react-native";
import Animated, { useAnimatedStyle, useReducedMotion, withTiming } from "react-native-reanimated";
import type { Rect } from "@/components/drag/geometry";
import { recordScrollOffset, type ScrollControl } from "@/components/drag/scrollControl";
import { useFontScale } from "@/hooks/useFontScale";
import type { Page } from "@/models/page";
import { colors } from "@/theme/colors";
import { ANIMATION_DURATION_MS } from "@/theme/metrics";
import { PageTab } from "./PageTab";

/** A 48-point tab and the separator. */
const MIN_HEIGHT = 49;
const MIN_TAB_WIDTH = 64;
const LABEL_LINE_HEIGHT = 20;
const STRIP_PADDING = 8;
/** How much of the previous tab stays visible when the strip scrolls to the selected one. */
const SCROLL_MARGIN = 64;

function Underline({ x, width }: { x: number; width: number }) {
    const animatedStyle = useAnimatedStyle(() => ({
        left: withTiming(x, { duration: ANIMATION_DURATION_MS }),
        width: withTiming(width, { duration: ANIMATION_DURATION_MS }),
    }));

    return (
        <Animated.View
            style={[{ position: "absolute", bottom: 0, height: 3, backgroundColor: colors.accent }, animatedStyle]}
        />
    );
}

/** The height of PageTabs, which holds one line at the system text size. Drags compute their geometry from it. */
export function usePageTabsHeight(): number {
    const fontScale = useFontScale();
    return Math.max(MIN_HEIGHT, Math.ceil(LABEL_LINE_HEIGHT * fontScale) + 2 * STRIP_PADDING);
}

function getTabRects(tabWidths: number[], height: number): Rect[] {
    const rects: Rect[] = [];
    let x = STRIP_PADDING;
    for (const width of tabWidths) {
        rects.push({ x, y: 0, width, height });
        x += width;
    }
    return rects;
}

export function getStripWidth(tabRects: Rect[]): number {
    return tabRects.reduce((sum, { width }) => sum + width, 2 * STRIP_PADDING);
}

/** What a screen passes to make the tabs drop targets. */
interface TabDropProps {
    scrollControl: ScrollControl;
    /** Drawn behind the tabs and scrolls with them. */
    highlight: ReactNode;
    /** The rectangles are relative to the scrolled content. */
    onTabRectsChange: (tabRects: Rect[]) => void;
}

interface PageTabsProps {
    pages: Pick<Page, "id" | "name">[];
    selectedIndex: number;
    drop?: TabDropProps;
    onPageSelect: (pageId: string) => void;
}

export function PageTabs({ pages, selectedIndex, drop, onPageSelect }: PageTabsProps) {
    const { t } = useTranslation();
    const ownScrollRef = useRef<ScrollView>(null);
    const scrollRef = drop?.scrollControl.scrollRef ?? ownScrollRef;
    const onTabRectsChange = drop?.onTabRectsChange;
    const isMotionReduced = useReducedMotion();
    const height = usePageTabsHeight();
    const [widthsByPageId, setWidthsByPageId] = useState<Record<string, number>>({});
    // The strip has up to 100 tabs, so it mounts them in batches as it scrolls.
    const batchSize = 2 * Math.ceil(useWindowDimensions().width / MIN_TAB_WIDTH);
    const [scrolledTabCount, setScrolledTabCount] = useState(0);
    const mountedPages = pages.slice(0, Math.max(selectedIndex, scrolledTabCount) + batchSize);

    const tabRects = useMemo(() => {
        const tabWidths = pages.map((page) => widthsByPageId[page.id] ?? 0);
        return getTabRects(tabWidths, height);
    }, [pages, widthsByPageId, height]);
    const { x: selectedX = 0, width: selectedWidth = 0 } = tabRects[selectedIndex] ?? {};

    useEffect(() => onTabRectsChange?.(tabRects), [onTabRectsChange, tabRects]);

    useEffect(() => {
        scrollRef.current?.scrollTo({ x: Math.max(0, selectedX - SCROLL_MARGIN), animated: !isMotionReduced });
    }, [scrollRef, selectedX, isMotionReduced]);

    const storeTabWidth = useCallback((pageId: string, width: number) => {
        if (width > 0) setWidthsByPageId((widths) => ({ ...widths, [pageId]: width }));
    }, []);

    function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
        const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
        if (drop) recordScrollOffset(drop.scrollControl, contentOffset.x);
        const isNearEnd = contentSize.width - contentOffset.x < 2 * layoutMeasurement.width;
        if (isNearEnd) setScrolledTabCount(mountedPages.length);
    }

    return (
        <View className="border-b border-separator bg-surface" style={{ height }}>
            <ScrollView
                ref={scrollRef}
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                scrollEventThrottle={16}
                onScroll={handleScroll}
            >
                {drop?.highlight}
                <View
                    // iOS has no tab role. VoiceOver reads the children of a "tabbar" view as tabs.
                    accessibilityRole={Platform.OS === "ios" ? "tabbar" : "tablist"}
                    collapsable={false}
                    aria-label={t("common.pages")}
                    className="flex-row"
                    style={{ paddingHorizontal: STRIP_PADDING }}
                >
                    {mountedPages.map(({ id, name }, index) => (
                        <PageTab
                            key={id}
                            pageId={id}
                            name={name}
                            isSelected={index === selectedIndex}
                            onSelect={onPageSelect}
                            onWidthChange={storeTabWidth}
                        />
                    ))}
                    {selectedWidth > 0 && <Underline x={selectedX} width={selectedWidth} />}
                </View>
            </ScrollView>
        </View>
    );
}
