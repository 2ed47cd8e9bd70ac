import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { DeferredContent } from "@/components/layout/DeferredContent";
import { MeasuredView } from "@/components/layout/MeasuredView";
import { Screen } from "@/components/layout/Screen";
import { AppText } from "@/components/text/AppText";
import { useActions } from "@/hooks/useStores";
import { GalleryBoard } from "./GalleryBoard";
import { GalleryHeader } from "./GalleryHeader";
import { GallerySearch } from "./GallerySearch";
import { useGalleryMode } from "./useGalleryMode";
import { useGalleryPages } from "./useGalleryPages";

export function GalleryScreen() {
    const { t } = useTranslation();
    const { openGalleryPage } = useActions();
    const { pages, page } = useGalleryPages();
    const pageId = page?.id;
    const [mode, setMode] = useGalleryMode();

    // Storing a fallback page keeps Gallery from jumping back to Unfiled when that has cards again.
    useFocusEffect(
        useCallback(() => {
            if (pageId !== undefined) openGalleryPage(pageId);
        }, [openGalleryPage, pageId]),
    );

    if (!page) return null;

    return (
        <Screen>
            <GalleryHeader mode={mode} onModeChange={setMode} />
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
