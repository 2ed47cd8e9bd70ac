import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { DeferredContent } from "@/components/layout/DeferredContent";
import { Screen } from "@/components/layout/Screen";
import { AppText } from "@/components/text/AppText";
import { useActions, useDatabase, useSetting } from "@/hooks/useStores";
import { LANGUAGES } from "@/models/language";
import { CARDS_PER_ROW_OPTIONS, LONG_PRESS_DURATIONS_MS, STEPS_LAYOUTS, TEXT_POSITIONS } from "@/models/settings";
import { LockRows } from "./LockRows";
import { ResetRow } from "./ResetRow";
import { ChoiceRow, LinkRow, SettingsSection, SwitchRow } from "./SettingsRows";

export function SettingsScreen() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { updatePreferences } = useActions();
    const soundOn = useSetting("soundOn");
    const pageCount = useDatabase((database) => database.pages.length);
    const stepSetCount = useDatabase((database) => database.stepSets.length);

    return (
        <Screen background="surface" insetEdges={["top"]}>
            <ScrollView>
                <View className="w-full max-w-form self-center pb-6 pt-4">
                    <AppText role="heading" variant="largeTitle" className="px-4">
                        {t("common.tabs.settings")}
                    </AppText>
                    <DeferredContent>
                        <SettingsSection title={t("settings.sections.cards")}>
                            <SwitchRow
                                label={t("settings.soundOn")}
                                icon="volume-high"
                                isOn={soundOn}
                                onChange={(isOn) => updatePreferences({ soundOn: isOn })}
                            />
                            <ChoiceRow
                                settingKey="textPosition"
                                icon="text"
                                options={TEXT_POSITIONS}
                                getOptionLabel={(position) => t(`settings.textPositions.${position}`)}
                            />
                            <ChoiceRow
                                settingKey="cardLanguage"
                                icon="language"
                                options={LANGUAGES}
                                getOptionLabel={(language) => t(`settings.languages.${language}`)}
                            />
                            <ChoiceRow
                                settingKey="cardsPerRow"
                                icon="grid"
                                options={CARDS_PER_ROW_OPTIONS}
                                getOptionLabel={String}
                            />
                        </SettingsSection>
                        <SettingsSection title={t("settings.sections.steps")}>
                            <ChoiceRow
                                settingKey="stepsLayout"
                                icon="list"
                                options={STEPS_LAYOUTS}
                                getOptionLabel={(layout) => t(`settings.stepsLayouts.${layout}`)}
                            />
                            <ChoiceRow
                                settingKey="longPressDurationMs"
                                icon="hand-left"
                                options={LONG_PRESS_DURATIONS_MS}
                                getOptionLabel={(durationMs) => t(`settings.longPressDurations.${durationMs}ms`)}
                            />
                        </SettingsSection>
                        <SettingsSection title={t("settings.sections.organise")}>
                            <LinkRow
                                label={t("common.pages")}
                                icon="images"
                                value={String(pageCount)}
                                onPress={() => navigation.navigate("PageManager")}
                            />
                            <LinkRow
                                label={t("settings.stepNames")}
                                icon="footsteps"
                                value={String(stepSetCount)}
                                onPress={() => navigation.navigate("StepSetManager")}
                            />
                        </SettingsSection>
                        <SettingsSection title={t("settings.sections.locks")}>
                            <LockRows />
                        </SettingsSection>
                        <SettingsSection title={t("settings.sections.app")}>
                            <LinkRow
                                label={t("about.title")}
                                icon="information-circle"
                                onPress={() => navigation.navigate("About")}
                            />
                            <ResetRow />
                        </SettingsSection>
                    </DeferredContent>
                </View>
            </ScrollView>
        </Screen>
    );
}
