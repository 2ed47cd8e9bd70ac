import { MPLUSRounded1c_700Bold } from "@expo-google-fonts/m-plus-rounded-1c/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";

export const CARD_FONT_FAMILY = "MPLUSRounded1c_700Bold";

export const FONT_ASSETS = { [CARD_FONT_FAMILY]: MPLUSRounded1c_700Bold, ...Ionicons.font };
