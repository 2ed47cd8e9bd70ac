import type { NavigatorScreenParams } from "@react-navigation/native";
import type { RecordVoicesOfferParams } from "@/screens/record-voices/RecordVoicesOffer";
import type { CardEditorParams } from "@/screens/card-editor/useCardForm";
import type { StepsFromPhotosParams } from "@/screens/steps-from-photos/StepsFromPhotosScreen";

export type TopStackParamList = {
    Top: undefined;
    Steps: RecordVoicesOfferParams;
    StepsEdit: undefined;
    SavedSteps: undefined;
    Templates: undefined;
    /** Chooses the cover and the rewards. */
    StepSetOptions: { stepSetId: string };
    StepSetCardPicker: { stepSetId: string; purpose: "cover" | "reward" };
    HelpPasscode: undefined;
};

export type SettingsStackParamList = {
    Settings: undefined;
    PageManager: undefined;
    StepSetManager: undefined;
    LockEverything: undefined;
    /** With `locksEverything`, setting the passcode also turns on both edit locks. */
    SetPasscode: { locksEverything: boolean };
    About: undefined;
};

export type TabParamList = {
    TopTab: NavigatorScreenParams<TopStackParamList> | undefined;
    Talk: undefined;
    Gallery: undefined;
    Create: undefined;
    SettingsTab: undefined;
};

/** Screens that cover the tab bar. */
export type RootStackParamList = {
    Tabs: NavigatorScreenParams<TabParamList> | undefined;
    Say: undefined;
    CardViewer: { cardId: string };
    CardEditor: CardEditorParams | undefined;
    StepsFromPhotos: StepsFromPhotosParams | undefined;
    /** Records the silent cards among `cardIds`. */
    RecordVoices: { cardIds: string[] };
};

declare global {
    // Types `useNavigation()` in screens, which may not import from app/.
    namespace ReactNavigation {
        interface RootParamList extends RootStackParamList, TabParamList, TopStackParamList, SettingsStackParamList {}
    }
}
