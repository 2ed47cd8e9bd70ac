import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect, type ReactNode } from "react";

interface ScreenHeaderProps {
    title: string;
    left?: ReactNode;
    right?: ReactNode;
}

/** Sets the title and the buttons of the navigator's header. It renders nothing itself. */
export function ScreenHeader({ title, left, right }: ScreenHeaderProps) {
    const navigation = useNavigation();

    useLayoutEffect(() => {
        navigation.setOptions({
            title,
            headerLeft: left ? () => left : undefined,
            headerRight: right ? () => right : undefined,
        });
    }, [navigation, title, left, right]);

    return null;
}
