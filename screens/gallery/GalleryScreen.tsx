import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { HeaderButton } from "@/components/button/HeaderButton";
import { IconButton } from "@/components/button/IconButton";
import { getPageIndex } from "@/components/card/CardPager";
import { DeferredContent } from "@/components/layout/DeferredContent";
import { MeasuredView } from "@/components/layout/MeasuredView";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { AppText } from "@/components/text/AppText";
import { usePagesWithUnfiled } from "@/hooks/usePagesWithUnfiled";
import { useActions, useSession, useSetting } from "@/hooks/useStores";
import { GalleryBoard } from "./GalleryBoard";
import { GallerySearch } from "./GallerySearch";
import { PageMenuButton } from "./PageMenuButton";
import { useGalleryMode } from "./useGalleryMode";

export function GalleryScreen() {
    const { t } = useTranslation();
    const { openGalleryPage } = useActions();
    const isLocked = useSetting("cardEditLock");
    const pages = usePagesWithUnfiled();
    const galleryPageId = useSession((session) => session.galleryPageId);
    const page = pages[getPageIndex(pages, galleryPageId)];
    const pageId = page?.id;
    const [mode, setMode] = useGalleryMode();

    // Storing a fallback page keeps Gallery from jumping back to Unfiled when that has cards again.
    useFocusEffect(
        useCallback(() => {
            if (pageId !== undefined) openGalleryPage(pageId);
        }, [openGalleryPage, pageId]),
    );

    if (!page) return null;

    const searchButton = (
        <IconButton label={t("gallery.searchCards")} icon="search" onPress={() => setMode("search")} />
    );
    const rightButtonByMode = {
        browse: !isLocked && <PageMenuButton page={page} onOrganize={() => setMode("organize")} />,
        organize: <HeaderButton label={t("common.done")} isPrimary onPress={() => setMode("browse")} />,
        search: null,
    };

    return (
        <Screen>
            <ScreenHeader
                title={t("common.tabs.gallery")}
                left={mode === "browse" && searchButton}
                right={rightButtonByMode[mode]}
            />
            {mode === "search" ? (
                <GallerySearch onClose={() => setMode("browse")} />
            ) : (
                <DeferredContent>
                    <MeasuredView>
                        {(size) => (
                            <GalleryBoard pages={pages} page={page} size={size} isOrganizing={mode === "organize"} />
                        )}
                    </MeasuredView>
                </DeferredContent>
            )}
            {mode === "organize" && (
                <AppText variant="subhead" color="accent" className="bg-accentTint px-4 py-3 text-center">
                    {t("gallery.organizeHint")}
                </AppText>
            )}
        </Screen>
    );
}
