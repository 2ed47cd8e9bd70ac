import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useDialogs } from "@/components/dialog/DialogProvider";
import { Icon } from "@/components/icon/Icon";
import { FormGroup } from "@/components/list/FormGroup";
import { ListRow } from "@/components/list/ListRow";
import { TIMER_PRESET_SECONDS } from "@/models/card";
import { SECONDS_PER_MINUTE } from "@/models/duration";
import type { CardFormControl } from "./useCardForm";

export function TimerField({ control }: { control: CardFormControl }) {
    const { t } = useTranslation();
    const { showMenu } = useDialogs();
    const { value: timerSeconds, onChange: setTimerSeconds } = useController({ control, name: "timerSeconds" }).field;

    function getTimerLabel(seconds: number | null): string {
        if (seconds === null) return t("cardEditor.noTimer");
        if (seconds % SECONDS_PER_MINUTE === 0) return t("cardEditor.minutes", { count: seconds / SECONDS_PER_MINUTE });
        return t("cardEditor.seconds", { seconds });
    }

    function showTimerMenu(): void {
        showMenu({
            title: t("cardEditor.timer"),
            message: t("cardEditor.timerMessage"),
            items: [null, ...TIMER_PRESET_SECONDS].map((seconds) => ({
                label: getTimerLabel(seconds),
                isSelected: seconds === timerSeconds,
                onPress: () => setTimerSeconds(seconds),
            })),
        });
    }

    return (
        <FormGroup>
            <ListRow
                label={t("cardEditor.timer")}
                value={getTimerLabel(timerSeconds)}
                leading={<Icon name="hourglass-outline" />}
                trailing={<Icon name="chevron-forward" size={20} color="secondaryText" />}
                onPress={showTimerMenu}
            />
        </FormGroup>
    );
}
