import { useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { HeaderButton } from "@/components/button/HeaderButton";
import { PageTabs } from "@/components/card/PageTabs";
import { SearchField } from "@/components/input/SearchField";
import { EmptyState } from "@/components/layout/EmptyState";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { IMAGE_CATEGORIES, loadImageCatalog, searchImages, type CatalogImage } from "@/models/imageCatalog";
import { isBlank } from "@/models/name";
import { ImageGrid } from "./ImageGrid";

interface ImageLibraryProps {
    onSelect: (image: CatalogImage) => void;
    onClose: () => void;
}

/** The bundled images by category. A search covers every category. */
export function ImageLibrary({ onSelect, onClose }: ImageLibraryProps) {
    const { t } = useTranslation();
    const [category, setCategory] = useState<string>(IMAGE_CATEGORIES[0]);
    const [typedQuery, setTypedQuery] = useState("");
    const query = useDeferredValue(typedQuery);
    const isSearching = !isBlank(query);
    useHardwareBack(onClose);

    const images = useMemo(() => {
        const catalog = loadImageCatalog();
        return isSearching ? searchImages(catalog, query) : catalog.filter((image) => image.category === category);
    }, [isSearching, query, category]);

    const tabs = IMAGE_CATEGORIES.map((id) => ({ id, name: t(`imageLibrary.categories.${id}`) }));

    return (
        <Screen insetEdges={["bottom"]}>
            <ScreenHeader
                title={t("imageLibrary.title")}
                left={<HeaderButton label={t("common.back")} icon="chevron-back" onPress={onClose} />}
            />
            <View className="bg-surface px-4 py-2">
                <SearchField label={t("imageLibrary.search")} query={typedQuery} onQueryChange={setTypedQuery} />
            </View>
            {!isSearching && (
                <PageTabs
                    pages={tabs}
                    selectedIndex={tabs.findIndex((tab) => tab.id === category)}
                    onPageSelect={setCategory}
                />
            )}
            {images.length > 0 ? (
                <ImageGrid images={images} onSelect={onSelect} />
            ) : (
                <EmptyState
                    icon="search-outline"
                    title={t("imageLibrary.noResultsTitle")}
                    message={t("imageLibrary.noResultsMessage")}
                />
            )}
        </Screen>
    );
}
