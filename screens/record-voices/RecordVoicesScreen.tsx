import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button/Button";
import { HeaderButton } from "@/components/button/HeaderButton";
import { useCloseWhenLocked } from "@/components/draft/useCloseWhenLocked";
import { EmptyState } from "@/components/layout/EmptyState";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useStores } from "@/hooks/useStores";
import { listSilentCardIds } from "@/models/silentCards";
import { RecordingQueue } from "./RecordingQueue";

export function RecordVoicesScreen({ route }: { route: { params: { cardIds: string[] } } }) {
    const { t } = useTranslation();
    const { databaseStore } = useStores();
    const closeScreen = useCloseScreen();
    const [silentCardIds] = useState(() => listSilentCardIds(databaseStore.getState(), route.params.cardIds));
    useCloseWhenLocked("cardEditLock");

    return (
        <Screen insetEdges={["bottom"]}>
            <ScreenHeader
                title={t("recordVoices.title")}
                left={<HeaderButton label={t("common.close")} onPress={closeScreen} />}
            />
            {silentCardIds.length > 0 ? (
                <RecordingQueue cardIds={silentCardIds} onFinish={closeScreen} />
            ) : (
                <EmptyState
                    icon="mic-outline"
                    title={t("recordVoices.emptyTitle")}
                    message={t("recordVoices.emptyMessage")}
                >
                    <Button label={t("common.back")} onPress={closeScreen} />
                </EmptyState>
            )}
        </Screen>
    );
}
