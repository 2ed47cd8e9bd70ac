import { screen } from "@testing-library/react-native";
import { advanceTime } from "@/test/helpers/renderApp";
import {
    enterPasscode,
    enterWrongPasscodes,
    isSettingsListShown,
    openSettings,
    reopenSettings,
    setSwitch,
} from "@/test/helpers/settings";

describe("check 9: passcode lockout", () => {
    beforeEach(async () => {
        await openSettings();
        await setSwitch("Lock Settings", true);
        await enterPasscode("1234");
        await enterPasscode("1234");
        await reopenSettings();
        await enterWrongPasscodes(5);
    });

    it("keeps entry locked for 60 seconds after five wrong entries", async () => {
        await advanceTime(59_900);
        expect(screen.getByRole("button", { name: "1" })).toBeDisabled();
    });

    it("opens Settings on 1234 afterwards", async () => {
        await advanceTime(60_000);
        await enterPasscode("1234");
        expect(isSettingsListShown()).toBe(true);
    });
});
