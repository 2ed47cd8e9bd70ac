import { View } from "react-native";
import { AppText } from "@/components/text/AppText";

/** A titled paragraph in a FormGroup. It takes the focus as one element, so that a keyboard can scroll to it. */
export function InfoRow({ title, message }: { title: string; message: string }) {
    return (
        <View accessible tabIndex={0} className="gap-1 border-b border-separator px-4 py-3">
            <AppText variant="headline">{title}</AppText>
            <AppText variant="subhead" color="secondaryText">
                {message}
            </AppText>
        </View>
    );
}
