import { Text } from "react-native";
import { fitText, LINE_HEIGHT_EM } from "@/models/textLayout";
import { CARD_FONT_FAMILY } from "@/theme/fonts";

const MIN_FONT_SIZE = 10;
/** At this fraction of the font size, a third line fits. */
const MIN_FONT_RATIO = 0.66;

interface CardNameProps {
    name: string;
    width: number;
    height: number;
    /** Already multiplied by the system text scale. */
    maxFontSize: number;
}

/** A long name shrinks to fit, and is truncated only when it would become too small to read. */
export function CardName({ name, width, height, maxFontSize }: CardNameProps) {
    const minFontSize = Math.max(MIN_FONT_SIZE, Math.floor(maxFontSize * MIN_FONT_RATIO));
    const { fontSize, lines } = fitText(name, { width, height, minFontSize, maxFontSize });
    const lineHeight = fontSize * LINE_HEIGHT_EM;
    const maxLineCount = Math.floor(height / lineHeight);
    // The platforms break Japanese after any character, which splits the spaced words that early readers rely on.
    const canBreakAtSpaces = lines.length <= maxLineCount && lines.join(" ") === name.replace(/\s/g, " ");

    return (
        <Text
            allowFontScaling={false}
            numberOfLines={maxLineCount}
            className="my-auto text-center text-text"
            style={{ fontFamily: CARD_FONT_FAMILY, fontSize, lineHeight }}
        >
            {canBreakAtSpaces ? lines.join("\n") : name}
        </Text>
    );
}
