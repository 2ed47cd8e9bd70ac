import type { ReactNode } from "react";
import { Pressable, View, type PressableProps } from "react-native";
import { AppText } from "@/components/text/AppText";
import type { ColorName } from "@/theme/colors";

interface ListRowProps extends Omit<PressableProps, "children"> {
    label: string;
    labelColor?: ColorName;
    /** The current value, shown at the right. */
    value?: string;
    leading?: ReactNode;
    trailing?: ReactNode;
}

export function ListRow({ label, labelColor, value, leading, trailing, ...pressableProps }: ListRowProps) {
    return (
        <Pressable
            role="button"
            aria-label={value === undefined ? label : `${label}, ${value}`}
            className="min-h-[52px] flex-row items-center gap-3 border-b border-separator bg-surface px-4 py-2 active:bg-separator"
            {...pressableProps}
        >
            {leading}
            <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
                <AppText color={labelColor} className="max-w-full">
                    {label}
                </AppText>
                {value !== undefined && (
                    <AppText color="secondaryText" className="max-w-full">
                        {value}
                    </AppText>
                )}
            </View>
            {trailing}
        </Pressable>
    );
}
