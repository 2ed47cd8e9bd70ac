import { useTranslation } from "react-i18next";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { HeaderButton } from "./HeaderButton";

export function BackButton() {
    const { t } = useTranslation();
    const closeScreen = useCloseScreen();

    return <HeaderButton label={t("common.back")} icon="chevron-back" onPress={closeScreen} />;
}
