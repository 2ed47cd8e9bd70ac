import { useWindowDimensions } from "react-native";

const TABLET_MIN_WIDTH = 700;

/** True on a tablet and on a phone in landscape, where screens put their parts side by side. */
export function useIsWideLayout(): boolean {
    const { width, height } = useWindowDimensions();
    return width >= TABLET_MIN_WIDTH || width > height;
}
