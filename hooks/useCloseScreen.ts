import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

/** Returns a function that pops this screen. A repeated or late call does not pop the screen below. */
export function useCloseScreen(): () => void {
    const navigation = useNavigation();

    return useCallback(() => {
        if (navigation.isFocused()) navigation.goBack();
    }, [navigation]);
}
