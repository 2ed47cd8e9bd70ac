import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TextField } from "@/components/input/TextField";
import { findNameIssue } from "@/models/name";
import { DialogButtons } from "./DialogButtons";
import { DialogFrame } from "./DialogFrame";

export interface NamePromptOptions {
    title: string;
    confirmLabel: string;
    initialName?: string;
    maxLength: number;
    /** Receives a trimmed, valid name. */
    onSubmit: (name: string) => void;
}

interface NamePromptDialogProps extends NamePromptOptions {
    onClose: (action?: () => void) => void;
}

export function NamePromptDialog({
    title,
    confirmLabel,
    initialName = "",
    maxLength,
    onSubmit,
    onClose,
}: NamePromptDialogProps) {
    const { t } = useTranslation();
    const [name, setName] = useState(initialName);
    const [isSubmitted, setIsSubmitted] = useState(false);
    const issue = findNameIssue(name, maxLength);

    function submitName(): void {
        setIsSubmitted(true);
        if (!issue) onClose(() => onSubmit(name.trim()));
    }

    return (
        <DialogFrame title={title} onCancel={() => onClose()}>
            <View className="px-5 pb-4">
                <TextField
                    label={t("common.name")}
                    defaultValue={initialName}
                    errorMessage={isSubmitted && issue ? t(`common.nameIssues.${issue}`, { maxLength }) : undefined}
                    autoFocus
                    selectTextOnFocus
                    returnKeyType="done"
                    submitBehavior="submit"
                    onChangeText={setName}
                    onSubmitEditing={submitName}
                />
            </View>
            <DialogButtons confirmLabel={confirmLabel} onConfirm={submitName} onCancel={() => onClose()} />
        </DialogFrame>
    );
}
