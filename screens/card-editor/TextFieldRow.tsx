import { View } from "react-native";
import { FormTextField, type FormTextFieldProps } from "@/components/input/FormTextField";
import { AppText } from "@/components/text/AppText";
import type { CardFormValues } from "@/models/cardForm";

/** A row of a form group, with the label beside the input. At a large text size the input wraps below the label. */
export function TextFieldRow(props: FormTextFieldProps<CardFormValues>) {
    return (
        <View className="flex-row flex-wrap items-start gap-x-3 border-b border-separator px-4 py-1">
            <AppText aria-hidden color="secondaryText" className="min-w-[104px] max-w-full pt-[13px]">
                {props.label}
            </AppText>
            <View className="min-w-32 flex-1">
                <FormTextField isLabelHidden className="min-h-12 text-[17px] text-text" {...props} />
            </View>
        </View>
    );
}
