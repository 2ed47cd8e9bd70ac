import { View } from "react-native";
import { Icon } from "@/components/icon/Icon";

export function DoneMark({ size }: { size: number }) {
    return (
        <View className="items-center justify-center rounded-full bg-success" style={{ width: size, height: size }}>
            <Icon name="checkmark-sharp" size={Math.round(size * 0.66)} color="white" />
        </View>
    );
}
