import { memo } from "react";
import { useTranslation } from "react-i18next";
import { HeaderButton } from "@/components/button/HeaderButton";
import { IconButton } from "@/components/button/IconButton";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { useSetting } from "@/hooks/useStores";
import { PageMenuButton } from "./PageMenuButton";
import type { GalleryMode } from "./useGalleryMode";

interface GalleryHeaderProps {
    mode: GalleryMode;
    onModeChange: (mode: GalleryMode) => void;
}

/** Memoized, because a change of the header renders the whole tab navigator. */
export const GalleryHeader = memo(function GalleryHeader({ mode, onModeChange }: GalleryHeaderProps) {
    const { t } = useTranslation();
    const isLocked = useSetting("cardEditLock");

    const searchButton = (
        <IconButton label={t("gallery.searchCards")} icon="search" onPress={() => onModeChange("search")} />
    );
    const rightButtonByMode = {
        browse: !isLocked && <PageMenuButton onOrganize={() => onModeChange("organize")} />,
        organize: <HeaderButton label={t("common.done")} isPrimary onPress={() => onModeChange("browse")} />,
        search: null,
    };

    return (
        <ScreenHeader
            title={t("common.tabs.gallery")}
            left={mode === "browse" && searchButton}
            right={rightButtonByMode[mode]}
        />
    );
});
