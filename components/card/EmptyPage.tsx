import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button/Button";
import { EmptyState } from "@/components/layout/EmptyState";

export function EmptyPage({ canCreateCard }: { canCreateCard: boolean }) {
    const { t } = useTranslation();
    const navigation = useNavigation();

    return (
        <EmptyState icon="images-outline" title={t("common.emptyPageTitle")} message={t("common.emptyPageMessage")}>
            {canCreateCard && (
                <Button label={t("common.tabs.create")} icon="add" onPress={() => navigation.navigate("CardEditor")} />
            )}
        </EmptyState>
    );
}
