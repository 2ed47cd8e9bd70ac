import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button/Button";
import { showToast } from "@/components/dialog/ToastHost";
import { EmptyState } from "@/components/layout/EmptyState";
import { Screen } from "@/components/layout/Screen";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { useStores } from "@/hooks/useStores";
import type { LoadIssue } from "@/stores/persistence";

interface LoadIssueScreenProps {
    issue: LoadIssue;
    onContinue: () => void;
}

export function LoadIssueScreen({ issue, onContinue }: LoadIssueScreenProps) {
    const { t } = useTranslation();
    const { actions, loadStore } = useStores();
    const [isRetrying, setIsRetrying] = useState(false);
    useHardwareBack(onContinue);

    async function retryLoad(): Promise<void> {
        setIsRetrying(true);
        await actions.retryLoad();
        setIsRetrying(false);
        if (loadStore.getState().issues.includes(issue)) showToast(t("errors.stillUnreadable"));
    }

    return (
        <Screen insetEdges={["top", "bottom"]}>
            <EmptyState
                icon="warning-outline"
                title={t(`errors.loadIssues.${issue}.title`)}
                message={t(`errors.loadIssues.${issue}.message`)}
            >
                <Button label={t("common.tryAgain")} icon="refresh" isBusy={isRetrying} onPress={retryLoad} />
                <Button label={t("errors.continue")} variant="tinted" onPress={onContinue} />
            </EmptyState>
        </Screen>
    );
}
