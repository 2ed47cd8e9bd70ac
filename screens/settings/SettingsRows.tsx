import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, Switch, View } from "react-native";
import { useDialogs } from "@/components/dialog/DialogProvider";
import { Icon, type IconName } from "@/components/icon/Icon";
import { ListRow } from "@/components/list/ListRow";
import { AppText } from "@/components/text/AppText";
import { useActions, useSetting } from "@/hooks/useStores";
import type { Settings } from "@/models/settings";
import { colors } from "@/theme/colors";

export function SettingsSection({ title, children }: { title: string; children: ReactNode }) {
    return (
        <View>
            <AppText role="heading" variant="footnote" color="secondaryText" className="px-4 pb-1 pt-5 font-semibold">
                {title}
            </AppText>
            {children}
        </View>
    );
}

export function IconTile({ icon, isDestructive }: { icon: IconName; isDestructive?: boolean }) {
    return (
        <View className={`h-8 w-8 items-center justify-center rounded-lg ${isDestructive ? "bg-danger" : "bg-accent"}`}>
            <Icon name={icon} size={18} color="white" />
        </View>
    );
}

interface LinkRowProps {
    label: string;
    icon: IconName;
    value?: string;
    onPress: () => void;
}

export function LinkRow({ icon, ...rowProps }: LinkRowProps) {
    return (
        <ListRow
            {...rowProps}
            leading={<IconTile icon={icon} />}
            trailing={<Icon name="chevron-forward" size={18} color="secondaryText" />}
        />
    );
}

interface SwitchRowProps {
    label: string;
    icon: IconName;
    isOn: boolean;
    onChange: (isOn: boolean) => void;
}

/** The label extends the touch target of the switch. For a screen reader, the switch is the only control. */
export function SwitchRow({ label, icon, isOn, onChange }: SwitchRowProps) {
    return (
        <View className="flex-row items-center border-b border-separator pr-4">
            <Pressable
                aria-hidden
                accessible={false}
                tabIndex={-1}
                onPress={() => onChange(!isOn)}
                className="min-h-[52px] flex-1 flex-row items-center gap-3 px-4 py-2 active:opacity-60"
            >
                <IconTile icon={icon} />
                <AppText className="flex-1">{label}</AppText>
            </Pressable>
            <Switch
                accessibilityLabel={label}
                value={isOn}
                onValueChange={onChange}
                trackColor={{ false: colors.disabled, true: colors.success }}
                thumbColor={colors.white}
                // On iOS the default is `flex-start`.
                style={{ alignSelf: "center" }}
            />
        </View>
    );
}

type ChoiceKey = "textPosition" | "cardLanguage" | "cardsPerRow" | "stepsLayout" | "longPressDurationMs";

interface ChoiceRowProps<Key extends ChoiceKey> {
    settingKey: Key;
    icon: IconName;
    options: readonly Settings[Key][];
    getOptionLabel: (option: Settings[Key]) => string;
}

/** Shows the value of `settingKey`, and opens a menu of its `options`. */
export function ChoiceRow<Key extends ChoiceKey>({ settingKey, icon, options, getOptionLabel }: ChoiceRowProps<Key>) {
    const { t } = useTranslation();
    const { showMenu } = useDialogs();
    const { updatePreferences } = useActions();
    const selectedOption = useSetting(settingKey);
    const translationKey: `settings.${ChoiceKey}` = `settings.${settingKey}`;

    function showOptions(): void {
        showMenu({
            title: t(translationKey),
            message: t(`${translationKey}Hint`),
            items: options.map((option) => ({
                label: getOptionLabel(option),
                isSelected: option === selectedOption,
                onPress: () => updatePreferences({ [settingKey]: option }),
            })),
        });
    }

    return (
        <LinkRow label={t(translationKey)} icon={icon} value={getOptionLabel(selectedOption)} onPress={showOptions} />
    );
}
