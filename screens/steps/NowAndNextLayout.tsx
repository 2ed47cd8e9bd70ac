import { useWindowDimensions, View } from "react-native";
import { FocusedStep } from "./FocusedStep";
import { NextStep } from "./NextStep";
import type { StepsLayoutProps } from "./stepsLayoutProps";

/** The next step's picture as a fraction of the window height. */
const PORTRAIT_PICTURE_RATIO = 0.09;
const LANDSCAPE_PICTURE_RATIO = 0.24;

export function NowAndNextLayout({ cardIds, showsTimer }: StepsLayoutProps) {
    const { width, height } = useWindowDimensions();
    const isLandscape = width > height;
    const pictureSize = Math.round(height * (isLandscape ? LANDSCAPE_PICTURE_RATIO : PORTRAIT_PICTURE_RATIO));

    return (
        <View className={`flex-1 ${isLandscape ? "flex-row" : ""}`}>
            <FocusedStep cardIds={cardIds} showsTimer={showsTimer} showsNowBadge />
            <View
                className={isLandscape ? "w-[30%] min-w-32 justify-center pr-4" : "w-full max-w-form self-center px-4"}
            >
                <NextStep cardIds={cardIds} pictureSize={pictureSize} isColumn={isLandscape} />
            </View>
        </View>
    );
}
