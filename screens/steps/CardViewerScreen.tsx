import { useRoute, type RouteProp } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/components/icon/Icon";
import { MeasuredView } from "@/components/layout/MeasuredView";
import { AppText } from "@/components/text/AppText";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useCard, useSetting } from "@/hooks/useStores";
import { getCardName } from "@/models/card";
import { CARD_FONT_FAMILY } from "@/theme/fonts";
import { CardViewerVisual } from "./CardViewerVisual";
import { MAX_CONTROL_FONT_SCALE } from "./stepMetrics";

/** The close-up. The whole screen is its Close button. */
export function CardViewerScreen() {
    const { t } = useTranslation();
    const { params } = useRoute<RouteProp<Pick<ReactNavigation.RootParamList, "CardViewer">>>();
    const insets = useSafeAreaInsets();
    const card = useCard(params.cardId);
    const cardLanguage = useSetting("cardLanguage");
    const textPosition = useSetting("textPosition");
    const closeScreen = useCloseScreen();

    const name = card && getCardName(card, cardLanguage);
    const caption = (
        <AppText
            variant="title2"
            color="white"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            className={`py-4 text-center ${textPosition === "top" ? "px-14" : "px-4"}`}
            // The font has one weight. Android would replace it with the system font for any other.
            style={{ fontFamily: CARD_FONT_FAMILY, fontWeight: "normal" }}
        >
            {name}
        </AppText>
    );

    const safeAreaStyle = {
        paddingTop: insets.top,
        paddingRight: insets.right,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
    };

    return (
        <View testID="card-viewer" className="flex-1 bg-black" onAccessibilityEscape={closeScreen}>
            <StatusBar style="light" />
            <View className="flex-1" style={safeAreaStyle}>
                {textPosition === "top" && caption}
                <MeasuredView>{(size) => card && <CardViewerVisual card={card} size={size} />}</MeasuredView>
                {textPosition === "bottom" && caption}
            </View>
            <Pressable
                role="button"
                aria-label={t("common.close")}
                accessibilityHint={name}
                onPress={closeScreen}
                className="absolute inset-0 items-end active:opacity-60"
                style={safeAreaStyle}
            >
                <View className="m-2 rounded-full bg-scrim p-2">
                    <Icon name="close" size={28} color="white" />
                </View>
            </Pressable>
        </View>
    );
}
