import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { Image } from "expo-image";
import { memo, useEffect, useRef } from "react";
import { Pressable, useWindowDimensions } from "react-native";
import { getBundledImageSource } from "@/assets/bundledImages";
import { GRID_PADDING } from "@/components/card/gridLayout";
import { AppText } from "@/components/text/AppText";
import { useSetting } from "@/hooks/useStores";
import type { CatalogImage } from "@/models/imageCatalog";

const IMAGE_SIZE = 76;
const PREFERRED_CELL_WIDTH = 120;
const MIN_COLUMN_COUNT = 3;

interface ImageCellProps {
    image: CatalogImage;
    onSelect: (image: CatalogImage) => void;
}

const ImageCell = memo(function ImageCell({ image, onSelect }: ImageCellProps) {
    const name = image.nameByLang[useSetting("cardLanguage")];

    return (
        <Pressable
            role="button"
            aria-label={name}
            onPress={() => onSelect(image)}
            className="m-1 grow items-center gap-1 rounded-card bg-surface px-1 py-2 active:opacity-60"
        >
            <Image
                source={getBundledImageSource(image.id, "thumbnail")}
                recyclingKey={image.id}
                contentFit="contain"
                accessibilityLabel=""
                style={{ width: IMAGE_SIZE, height: IMAGE_SIZE }}
            />
            <AppText variant="footnote" numberOfLines={2} className="max-w-full text-center">
                {name}
            </AppText>
        </Pressable>
    );
});

interface ImageGridProps {
    images: CatalogImage[];
    onSelect: (image: CatalogImage) => void;
}

export const ImageGrid = memo(function ImageGrid({ images, onSelect }: ImageGridProps) {
    const listRef = useRef<FlashListRef<CatalogImage>>(null);
    const { width } = useWindowDimensions();

    useEffect(() => {
        listRef.current?.scrollToTop();
    }, [images]);

    return (
        <FlashList
            ref={listRef}
            data={images}
            numColumns={Math.max(MIN_COLUMN_COUNT, Math.floor(width / PREFERRED_CELL_WIDTH))}
            renderItem={({ item }) => <ImageCell image={item} onSelect={onSelect} />}
            keyExtractor={(image) => image.id}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={{ padding: GRID_PADDING }}
        />
    );
});
