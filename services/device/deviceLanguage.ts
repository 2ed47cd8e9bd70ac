import { getLocales } from "expo-localization";
import type { Language } from "@/models/language";

export function getDeviceLanguage(): Language {
    return getLocales()[0].languageCode === "ja" ? "ja" : "en";
}
