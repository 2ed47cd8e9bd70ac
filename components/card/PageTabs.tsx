import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View, type LayoutRectangle } from "react-native";
import Animated, { useAnimatedStyle, useReducedMotion, withTiming } from "react-native-reanimated";
import { AppText } from "@/components/text/AppText";
import type { Page } from "@/models/page";
import { colors } from "@/theme/colors";
import { ANIMATION_DURATION_MS } from "@/theme/metrics";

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

interface PageTabsProps {
    pages: Pick<Page, "id" | "name">[];
    selectedIndex: number;
    onPageSelect: (pageId: string) => void;
}

export function PageTabs({ pages, selectedIndex, onPageSelect }: PageTabsProps) {
    const { t } = useTranslation();
    const scrollRef = useRef<ScrollView>(null);
    const isMotionReduced = useReducedMotion();
    const [widthsByPageId, setWidthsByPageId] = useState<Record<string, number>>({});

    const tabWidths = pages.map((page) => widthsByPageId[page.id] ?? 0);
    const selectedWidth = tabWidths[selectedIndex] ?? 0;
    const selectedX = tabWidths.slice(0, selectedIndex).reduce((sum, width) => sum + width, 0);

    useEffect(() => {
        scrollRef.current?.scrollTo({ x: Math.max(0, selectedX - SCROLL_MARGIN), animated: !isMotionReduced });
    }, [selectedX, isMotionReduced]);

    function storeTabWidth(pageId: string, { width }: LayoutRectangle): void {
        if (width > 0) setWidthsByPageId((widths) => ({ ...widths, [pageId]: width }));
    }

    return (
        <View className="border-b border-separator bg-surface">
            <ScrollView
                ref={scrollRef}
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
            >
                <View role="tablist" aria-label={t("common.pages")} className="mx-2 flex-row">
                    {pages.map((page, index) => (
                        <Pressable
                            key={page.id}
                            role="tab"
                            aria-label={page.name}
                            aria-selected={index === selectedIndex}
                            onPress={() => onPageSelect(page.id)}
                            onLayout={(event) => storeTabWidth(page.id, event.nativeEvent.layout)}
                            className="min-h-12 min-w-16 items-center justify-center px-4 py-2 active:opacity-60"
                        >
                            <AppText
                                variant="subhead"
                                color={index === selectedIndex ? "accent" : "secondaryText"}
                                className="font-semibold"
                            >
                                {page.name}
                            </AppText>
                        </Pressable>
                    ))}
                    {selectedWidth > 0 && <Underline x={selectedX} width={selectedWidth} />}
                </View>
            </ScrollView>
        </View>
    );
}
