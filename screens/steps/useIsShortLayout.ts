import { useWindowDimensions } from "react-native";

const MAX_SHORT_HEIGHT = 500;

/** True on a phone in landscape, where the controls go beside the steps instead of under them. */
export function useIsShortLayout(): boolean {
    const { width, height } = useWindowDimensions();
    return width > height && height <= MAX_SHORT_HEIGHT;
}
