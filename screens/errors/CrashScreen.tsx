import { useTranslation } from "react-i18next";
import { Button } from "@/components/button/Button";
import { EmptyState } from "@/components/layout/EmptyState";
import { Screen } from "@/components/layout/Screen";

export function CrashScreen({ onRetry }: { onRetry: () => void }) {
    const { t } = useTranslation();

    return (
        <Screen insetEdges={["top", "bottom"]}>
            <EmptyState icon="alert-circle-outline" title={t("errors.crashTitle")} message={t("errors.crashMessage")}>
                <Button label={t("common.tryAgain")} icon="refresh" onPress={onRetry} />
            </EmptyState>
        </Screen>
    );
}
