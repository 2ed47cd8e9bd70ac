import { memo } from "react";
import { Pressable } from "react-native";
import { AppText } from "@/components/text/AppText";

interface PageTabProps {
    pageId: string;
    name: string;
    isSelected: boolean;
    onSelect: (pageId: string) => void;
    onWidthChange: (pageId: string, width: number) => void;
}

export const PageTab = memo(function PageTab({ pageId, name, isSelected, onSelect, onWidthChange }: PageTabProps) {
    return (
        <Pressable
            role="tab"
            testID="page-tab"
            aria-label={name}
            aria-selected={isSelected}
            onPress={() => onSelect(pageId)}
            onLayout={(event) => onWidthChange(pageId, event.nativeEvent.layout.width)}
            className="min-w-16 items-center justify-center px-4 active:opacity-60"
        >
            <AppText variant="subhead" color={isSelected ? "accent" : "secondaryText"} className="font-semibold">
                {name}
            </AppText>
        </Pressable>
    );
});
