import { zodResolver } from "@hookform/resolvers/zod";
import { useFieldArray, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { DraftHeader } from "@/components/draft/DraftHeader";
import { DraftScrollView } from "@/components/draft/DraftScrollView";
import { useCloseWhenLocked } from "@/components/draft/useCloseWhenLocked";
import { FormTextField } from "@/components/input/FormTextField";
import { EmptyState } from "@/components/layout/EmptyState";
import { Screen } from "@/components/layout/Screen";
import { MAX_STEP_COUNT, MAX_STEP_SET_NAME_LENGTH } from "@/constants/limits";
import { useDraftStorage } from "@/hooks/useDraftStorage";
import { manualFormSchema, type ManualFormValues } from "@/models/manualForm";
import { ImportControls } from "./ImportControls";
import { ImportProgressBar } from "./ImportProgressBar";
import { RefusedFileList } from "./RefusedFileList";
import { StepList } from "./StepList";
import { useSaveManual } from "./useSaveManual";
import { useStepImport } from "./useStepImport";

const EMPTY_VALUES: ManualFormValues = { name: "", steps: [] };

export type StepsFromPhotosParams = {
    /** The draft that was open when the previous launch ended. */
    recoveredValues: ManualFormValues;
};

export function StepsFromPhotosScreen({ route }: { route: { params?: StepsFromPhotosParams } }) {
    const { t } = useTranslation();
    const recoveredValues = route.params?.recoveredValues;
    const form = useForm({ defaultValues: recoveredValues ?? EMPTY_VALUES, resolver: zodResolver(manualFormSchema) });
    const { fields, append, move, remove } = useFieldArray({ control: form.control, name: "steps" });
    const draftStorage = useDraftStorage(form, (values) => ({ type: "manual", values }));
    const stepImport = useStepImport({
        draftStorage,
        isRecovered: recoveredValues !== undefined,
        getValues: form.getValues,
        onVisualImported: (visual) => append({ name: "", visual }, { shouldFocus: false }),
    });
    const saveManual = useSaveManual(form);
    useCloseWhenLocked("cardEditLock");
    useCloseWhenLocked("stepsEditLock");

    const { isSubmitting } = form.formState;
    const hasSteps = fields.length > 0;

    return (
        <Screen insetEdges={["bottom"]}>
            <DraftHeader
                title={t("stepsFromPhotos.title")}
                hasChanges={hasSteps || stepImport.isBusy}
                canCancel={!isSubmitting}
                canSave={hasSteps && !stepImport.isBusy && !isSubmitting}
                onSave={saveManual}
            />
            {hasSteps ? (
                <DraftScrollView isDisabled={isSubmitting}>
                    <View className="rounded-group bg-surface p-3">
                        <FormTextField
                            control={form.control}
                            name="name"
                            label={t("stepsFromPhotos.stepSetName")}
                            placeholder={t("savedSteps.untitledName")}
                            maxLength={MAX_STEP_SET_NAME_LENGTH}
                            returnKeyType="next"
                            submitBehavior="submit"
                            onSubmitEditing={() => form.setFocus("steps.0.name")}
                        />
                    </View>
                    <StepList form={form} steps={fields} onMove={move} onRemove={remove} />
                    <ImportControls stepImport={stepImport} />
                </DraftScrollView>
            ) : (
                <EmptyState
                    icon="images-outline"
                    title={t("stepsFromPhotos.emptyTitle")}
                    message={t("stepsFromPhotos.emptyMessage", { maxStepCount: MAX_STEP_COUNT })}
                >
                    <ImportControls stepImport={stepImport} />
                </EmptyState>
            )}
            {stepImport.refusedFiles.length > 0 && (
                <RefusedFileList refusedFiles={stepImport.refusedFiles} onClose={stepImport.clearRefusedFiles} />
            )}
            {stepImport.isBusy && (
                <ImportProgressBar progress={stepImport.progress} onCancel={stepImport.cancelImport} />
            )}
        </Screen>
    );
}
