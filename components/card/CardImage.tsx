import { Image } from "expo-image";
import { useState } from "react";
import { View } from "react-native";
import { getBundledImageSource } from "@/assets/bundledImages";
import { Icon } from "@/components/icon/Icon";
import { useServices } from "@/hooks/useStores";
import { getBundledImageId, type MediaVisual } from "@/models/card";
import type { FileStore } from "@/services/types";

/** A picture up to this size, in points, loads the thumbnail. */
const MAX_THUMBNAIL_DISPLAY_SIZE = 200;
const CORNER_RADIUS = 6;

function getImageSource(
    { visualType, visualPath, thumbnailPath }: MediaVisual,
    isSmall: boolean,
    fileStore: FileStore,
) {
    const bundledImageId = visualPath && getBundledImageId(visualPath);
    if (bundledImageId) return getBundledImageSource(bundledImageId, isSmall ? "thumbnail" : "full");

    const path = isSmall || visualType === "movie" ? thumbnailPath : visualPath;
    return path && fileStore.getUri(path);
}

interface CardImageProps {
    visual: MediaVisual;
    width: number;
    height: number;
}

/** A photo, a bundled image or a movie's still, never cropped. A missing file shows a placeholder. */
export function CardImage({ visual, width, height }: CardImageProps) {
    const { fileStore } = useServices();
    const source = getImageSource(visual, width <= MAX_THUMBNAIL_DISPLAY_SIZE, fileStore);
    // The state holds the source rather than a flag, because a list recycles this component for other cards.
    const [failedSource, setFailedSource] = useState<typeof source>(null);

    if (source === null || source === failedSource) {
        return (
            <View
                testID="missing-image"
                className="items-center justify-center bg-background"
                style={{ width, height, borderRadius: CORNER_RADIUS }}
            >
                <Icon
                    name={visual.visualType === "movie" ? "film-outline" : "image-outline"}
                    size={Math.min(width, height) / 2}
                    color="disabled"
                />
            </View>
        );
    }

    return (
        <Image
            testID="card-image"
            source={source}
            recyclingKey={String(source)}
            // The default disk cache would keep copies of private photos.
            cachePolicy="memory"
            contentFit="contain"
            accessibilityLabel=""
            onError={() => setFailedSource(source)}
            style={{ width, height, borderRadius: CORNER_RADIUS }}
        />
    );
}
