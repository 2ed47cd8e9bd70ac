import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { BackButton } from "@/components/button/BackButton";
import { Screen } from "./Screen";
import { ScreenHeader } from "./ScreenHeader";

/** A pushed screen with a Back button and one scrolling column of groups. */
export function FormScreen({ title, children }: { title: string; children: ReactNode }) {
    return (
        <Screen>
            <ScreenHeader title={title} left={<BackButton />} />
            <ScrollView>
                <View className="w-full max-w-form gap-4 self-center p-4">{children}</View>
            </ScrollView>
        </Screen>
    );
}
