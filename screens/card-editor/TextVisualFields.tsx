import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Icon } from "@/components/icon/Icon";
import { FormGroup } from "@/components/list/FormGroup";
import { MAX_CARD_TEXT_LENGTH } from "@/constants/limits";
import { CARD_COLORS } from "@/models/cardForm";
import { getContrastingColor } from "@/models/contrast";
import { TextFieldRow } from "./TextFieldRow";
import type { CardFormControl } from "./useCardForm";

export function TextVisualFields({ control }: { control: CardFormControl }) {
    const { t } = useTranslation();
    const { value: selectedColor, onChange: selectColor } = useController({ control, name: "bgColor" }).field;

    return (
        <FormGroup>
            <TextFieldRow
                control={control}
                name="text"
                label={t("cardEditor.cardText")}
                placeholder={t("cardEditor.required")}
                maxLength={MAX_CARD_TEXT_LENGTH}
                blankMessage={t("cardEditor.blankText")}
                returnKeyType="done"
                selectTextOnFocus
            />
            <View role="radiogroup" aria-label={t("cardEditor.backgroundColor")} className="flex-row flex-wrap p-2">
                {CARD_COLORS.map(({ name, value }) => (
                    <Pressable
                        key={name}
                        role="radio"
                        aria-label={t(`cardEditor.colors.${name}`)}
                        aria-checked={value === selectedColor}
                        onPress={() => selectColor(value)}
                        className="h-12 w-12 p-1 active:opacity-60"
                    >
                        <View
                            className="flex-1 items-center justify-center rounded-full border border-disabled"
                            style={{ backgroundColor: value }}
                        >
                            {value === selectedColor && <Icon name="checkmark" color={getContrastingColor(value)} />}
                        </View>
                    </Pressable>
                ))}
            </View>
        </FormGroup>
    );
}
