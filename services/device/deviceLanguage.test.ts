import { getLocales } from "expo-localization";
import { getDeviceLanguage } from "./deviceLanguage";

jest.mock("expo-localization");

describe("getDeviceLanguage", () => {
    it.each([
        [["ja", "en"], "ja"],
        [["en", "ja"], "en"],
        [["fr"], "en"],
        [[null], "en"],
    ])("for the preferred languages %j returns %s", (languageCodes, expectedLanguage) => {
        getLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));

        expect(getDeviceLanguage()).toBe(expectedLanguage);
    });
});
