import { View } from "react-native";
import { CardThumbnail } from "@/components/card/CardThumbnail";
import { DragHandle } from "@/components/drag/DragHandle";
import { AppText } from "@/components/text/AppText";
import { useCardName } from "@/hooks/useCardName";
import { CARD_FONT_FAMILY } from "@/theme/fonts";

const THUMBNAIL_SIZE = 48;

/** A step as the canvas and the drag overlay show it. It fills its parent. */
export function StepRowContent({ cardId, index }: { cardId: string; index: number }) {
    const name = useCardName(cardId);

    return (
        <View className="flex-1 flex-row items-center rounded-card bg-surface">
            <AppText variant="subhead" color="secondaryText" className="min-w-10 px-1 text-center">
                {index + 1}
            </AppText>
            <CardThumbnail cardId={cardId} size={THUMBNAIL_SIZE} />
            <AppText numberOfLines={2} className="flex-1 pl-3" style={{ fontFamily: CARD_FONT_FAMILY }}>
                {name}
            </AppText>
            <DragHandle />
        </View>
    );
}
