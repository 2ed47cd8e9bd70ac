import { useState } from "react";
import { useController, type Control, type FieldPathByValue, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { NameIssue } from "@/models/name";
import { TextField, type TextFieldProps } from "./TextField";

export interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
    control: Control<Values>;
    name: FieldPathByValue<Values, string>;
    /** Shown in the error message. The form's schema enforces it. */
    maxLength: number;
    blankMessage?: string;
}

/** A TextField bound to a form value whose errors are `NameIssue`s. It reads the value only when it mounts. */
export function FormTextField<Values extends FieldValues>({
    control,
    name,
    maxLength,
    blankMessage,
    ...textFieldProps
}: FormTextFieldProps<Values>) {
    const { t } = useTranslation();
    const { field, fieldState } = useController({ control, name });
    const { ref, value, onChange } = field;
    // React Native writes a changed `defaultValue` to the input, which would disturb Japanese text composition.
    const [initialValue] = useState<string>(value);

    const issue = fieldState.error?.message as NameIssue | undefined;
    const messages = {
        blank: blankMessage ?? t("common.nameIssues.blank"),
        tooLong: t("common.nameIssues.tooLong", { maxLength }),
    };

    return (
        <TextField
            ref={ref}
            defaultValue={initialValue}
            errorMessage={issue && messages[issue]}
            onChangeText={onChange}
            {...textFieldProps}
        />
    );
}
