import { useCallback } from "react";
import type { FieldArrayWithId, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useDialogs } from "@/components/dialog/DialogProvider";
import { FormGroup } from "@/components/list/FormGroup";
import { useActions } from "@/hooks/useStores";
import type { ManualFormValues } from "@/models/manualForm";
import { getVisualPaths } from "@/models/visual";
import { StepRow } from "./StepRow";

interface StepListProps {
    form: UseFormReturn<ManualFormValues>;
    steps: FieldArrayWithId<ManualFormValues, "steps">[];
    onMove: (fromIndex: number, toIndex: number) => void;
    onRemove: (index: number) => void;
}

/** Every row stays mounted: the inputs are uncontrolled, so they cannot be recycled, and Return focuses the next. */
export function StepList({ form, steps, onMove, onRemove }: StepListProps) {
    const { t } = useTranslation();
    const { showConfirmation } = useDialogs();
    const { discardDraftFiles } = useActions();
    const { control, getValues, setFocus } = form;

    // A photo from the camera has no copy in the album, so a removal is confirmed.
    const confirmRemoval = useCallback(
        (index: number) =>
            showConfirmation({
                title: t("stepsFromPhotos.removeTitle", { stepNumber: index + 1 }),
                confirmLabel: t("common.remove"),
                isDestructive: true,
                onConfirm: () => {
                    void discardDraftFiles(getVisualPaths(getValues(`steps.${index}.visual`)));
                    onRemove(index);
                },
            }),
        [showConfirmation, t, discardDraftFiles, getValues, onRemove],
    );

    return (
        <FormGroup title={t("common.cardCount", { count: steps.length })}>
            {steps.map(({ id, visual }, index) => (
                <StepRow
                    key={id}
                    control={control}
                    {...visual}
                    index={index}
                    isLast={index === steps.length - 1}
                    onFocusRequest={setFocus}
                    onMove={onMove}
                    onRemove={confirmRemoval}
                />
            ))}
        </FormGroup>
    );
}
