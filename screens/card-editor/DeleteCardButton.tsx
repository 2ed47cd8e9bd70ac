import { useTranslation } from "react-i18next";
import { useDialogs } from "@/components/dialog/DialogProvider";
import { Icon } from "@/components/icon/Icon";
import { FormGroup } from "@/components/list/FormGroup";
import { ListRow } from "@/components/list/ListRow";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useActions, useCard, useDatabase, useSetting } from "@/hooks/useStores";
import { getCardName } from "@/models/card";
import { getNames } from "@/models/namedList";
import { referencesCard } from "@/models/stepSet";

export function DeleteCardButton({ cardId }: { cardId: string }) {
    const { t } = useTranslation();
    const { showConfirmation } = useDialogs();
    const { deleteCard } = useActions();
    const closeScreen = useCloseScreen();
    const card = useCard(cardId);
    const stepSets = useDatabase((database) => database.stepSets);
    const cardLanguage = useSetting("cardLanguage");
    if (!card) return null;

    const cardName = getCardName(card, cardLanguage);

    function confirmDeletion(): void {
        const stepSetNames = getNames(stepSets.filter((stepSet) => referencesCard(stepSet, cardId)));
        showConfirmation({
            title: t("cardEditor.deleteTitle", { name: cardName }),
            message:
                stepSetNames.length === 0
                    ? t("cardEditor.deleteMessage")
                    : t("cardEditor.deleteUsedMessage", { name: stepSetNames.join(t("cardEditor.listSeparator")) }),
            confirmLabel: t("common.delete"),
            isDestructive: true,
            onConfirm: () => {
                if (deleteCard(cardId)) closeScreen();
            },
        });
    }

    return (
        <FormGroup>
            <ListRow
                label={t("cardEditor.deleteCard")}
                labelColor="danger"
                leading={<Icon name="trash-outline" color="danger" />}
                onPress={confirmDeletion}
            />
        </FormGroup>
    );
}
