import type { FieldPath } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormGroup } from "@/components/list/FormGroup";
import { MAX_CARD_NAME_LENGTH } from "@/constants/limits";
import { useSetting } from "@/hooks/useStores";
import type { CardFormValues } from "@/models/cardForm";
import { getOtherLanguage } from "@/models/language";
import { TextFieldRow } from "./TextFieldRow";
import type { CardFormControl } from "./useCardForm";

interface NameFieldsProps {
    control: CardFormControl;
    onFocusRequest: (name: FieldPath<CardFormValues>) => void;
}

export function NameFields({ control, onFocusRequest }: NameFieldsProps) {
    const { t } = useTranslation();
    const cardLanguage = useSetting("cardLanguage");
    const otherLanguage = getOtherLanguage(cardLanguage);

    return (
        <FormGroup>
            <TextFieldRow
                control={control}
                name={`nameByLang.${cardLanguage}`}
                label={t("common.name")}
                placeholder={t("cardEditor.required")}
                maxLength={MAX_CARD_NAME_LENGTH}
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => onFocusRequest(`nameByLang.${otherLanguage}`)}
            />
            <TextFieldRow
                control={control}
                name={`nameByLang.${otherLanguage}`}
                label={t(`cardEditor.nameInLanguage.${otherLanguage}`)}
                placeholder={t("cardEditor.optional")}
                maxLength={MAX_CARD_NAME_LENGTH}
                returnKeyType="done"
            />
        </FormGroup>
    );
}
