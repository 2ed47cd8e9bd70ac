import { Pressable, View } from "react-native";
import { Icon, type IconName } from "@/components/icon/Icon";
import { AppText } from "@/components/text/AppText";

interface TopButtonProps {
    label: string;
    icon: IconName;
    onPress: () => void;
}

export function TopButton({ label, icon, onPress }: TopButtonProps) {
    return (
        <Pressable
            role="button"
            aria-label={label}
            onPress={() => onPress()}
            className="grow flex-row items-center gap-5 rounded-sheet bg-surface px-6 py-3 active:opacity-60"
        >
            <View className="h-16 w-16 items-center justify-center rounded-group bg-accentTint">
                <Icon name={icon} size={36} />
            </View>
            <AppText variant="title1" className="flex-1">
                {label}
            </AppText>
        </Pressable>
    );
}
