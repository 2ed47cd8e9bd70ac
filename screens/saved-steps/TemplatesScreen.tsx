import { useTranslation } from "react-i18next";
import { FormScreen } from "@/components/layout/FormScreen";
import { STEP_SET_TEMPLATES, type StepSetTemplate } from "@/constants/stepSetTemplates";
import { useSinglePress } from "@/hooks/useSinglePress";
import { useActions } from "@/hooks/useStores";
import { TemplateButton } from "./TemplateButton";
import { useStepSetNavigation } from "./useStepSetNavigation";

export function TemplatesScreen() {
    const { t } = useTranslation();
    const { addStepSetFromTemplate } = useActions();
    const { showStepSet } = useStepSetNavigation();

    const applyTemplate = useSinglePress((template: StepSetTemplate) => {
        const stepSetId = addStepSetFromTemplate(template);
        if (stepSetId !== null) showStepSet(stepSetId);
    });

    return (
        <FormScreen title={t("savedSteps.readyMade")}>
            {STEP_SET_TEMPLATES.map((template) => (
                <TemplateButton key={template.nameByLang.en} template={template} onPress={applyTemplate} />
            ))}
        </FormScreen>
    );
}
