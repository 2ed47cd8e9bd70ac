import { useNavigation } from "@react-navigation/native";
import { useActions } from "@/hooks/useStores";

export function useOpenCardViewer(): (cardId: string) => void {
    const navigation = useNavigation();
    const { stopMovie } = useActions();

    return (cardId) => {
        // The tile's video player unmounts in the same render that mounts the viewer's.
        stopMovie();
        navigation.navigate("CardViewer", { cardId });
    };
}
