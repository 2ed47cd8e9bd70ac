import Svg, { Rect, Text } from "react-native-svg";
import { getContrastingColor } from "@/models/contrast";
import { fitText, LINE_HEIGHT_EM } from "@/models/textLayout";
import { colors } from "@/theme/colors";
import { CARD_FONT_FAMILY } from "@/theme/fonts";

const VIEW_BOX_SIZE = 300;
const CENTER = VIEW_BOX_SIZE / 2;
/** The longest text, 40 emoji, fits at `minFontSize`. */
const TEXT_BOX = { width: 270, height: 270, minFontSize: 29, maxFontSize: 130 };
/** From the middle of a line to its baseline. */
const BASELINE_OFFSET_EM = 0.36;

interface TextVisualProps {
    text: string;
    backgroundColor: string;
    size: number;
}

export function TextVisual({ text, backgroundColor, size }: TextVisualProps) {
    const { fontSize, lines } = fitText(text, TEXT_BOX);
    const middleLineIndex = (lines.length - 1) / 2;

    return (
        <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
            <Rect width={VIEW_BOX_SIZE} height={VIEW_BOX_SIZE} fill={backgroundColor} />
            {lines.map((line, lineIndex) => (
                <Text
                    key={lineIndex}
                    x={CENTER}
                    y={CENTER + ((lineIndex - middleLineIndex) * LINE_HEIGHT_EM + BASELINE_OFFSET_EM) * fontSize}
                    textAnchor="middle"
                    fontFamily={CARD_FONT_FAMILY}
                    fontSize={fontSize}
                    fill={colors[getContrastingColor(backgroundColor)]}
                >
                    {line}
                </Text>
            ))}
        </Svg>
    );
}
