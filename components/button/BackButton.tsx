import { useTranslation } from "react-i18next";
import { useGoBack } from "@/hooks/useGoBack";
import { HeaderButton } from "./HeaderButton";

export function BackButton() {
    const { t } = useTranslation();
    const goBack = useGoBack();

    return <HeaderButton label={t("common.back")} icon="chevron-back" onPress={goBack} />;
}
