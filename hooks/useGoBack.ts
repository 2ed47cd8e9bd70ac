import { useNavigation } from "@react-navigation/native";

/** Returns a function that closes the calling screen. It does nothing once that screen has lost the focus. */
export function useGoBack(): () => void {
    const navigation = useNavigation();

    return function goBack() {
        if (navigation.isFocused()) navigation.goBack();
    };
}
