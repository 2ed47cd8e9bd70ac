import { setUpNativeProject } from "./nativeProject";

const PERMISSION_KEYS = ["NSCameraUsageDescription", "NSMicrophoneUsageDescription", "NSPhotoLibraryUsageDescription"];

export function defineIosProjectTests() {
    const { readFile } = setUpNativeProject("ios");
    const readAppDelegate = () => readFile("Ippo/AppDelegate.swift");
    const readInfoPlist = () => readFile("Ippo/Info.plist");
    const readInfoPlistValue = (key) => readInfoPlist().split(`<key>${key}</key>`)[1].split("<key>")[0].trim();
    const readLocalizedStrings = (language) => readFile(`Ippo/Supporting/${language}.lproj/InfoPlist.strings`);

    describe("iCloud backup", () => {
        it.each(["media", "drafts", "snapshots", "recovery"])("excludes the %s directory", (directory) => {
            expect(readAppDelegate()).toMatch(
                new RegExp(`isExcludedFromBackup = true\\s+for directoryName in \\[.*"${directory}"`),
            );
        });

        it("is configured at launch, before React Native starts", () => {
            expect(readAppDelegate()).toMatch(
                /didFinishLaunchingWithOptions[^{]+\{\s+excludeStoredFilesFromBackup\(\)/,
            );
        });

        it("keeps AsyncStorage's default exclusion", () => {
            expect(readInfoPlist()).not.toContain("RCTAsyncStorageExcludeFromBackup");
        });
    });

    it.each(["UIBackgroundModes", "UIFileSharingEnabled", "LSSupportsOpeningDocumentsInPlace"])(
        "does not declare %s",
        (key) => {
            expect(readInfoPlist()).not.toContain(key);
        },
    );

    describe("permission texts", () => {
        it("exist for the camera, the microphone and the photo library only", () => {
            expect(readInfoPlist().match(/NS\w+UsageDescription/g)).toEqual(PERMISSION_KEYS);
        });

        describe.each(PERMISSION_KEYS)("%s", (key) => {
            it("states its purpose in the default language", () => {
                expect(readInfoPlistValue(key)).toContain("for making cards");
            });

            it.each([
                ["en", "for making cards"],
                ["ja", "カードを作るために"],
            ])("states its purpose in %s", (language, purpose) => {
                expect(readLocalizedStrings(language)).toMatch(new RegExp(`${key} = ".*${purpose}`));
            });
        });
    });

    describe("identity", () => {
        it.each([
            ["en", "Ippo"],
            ["ja", "いっぽ"],
        ])("names the app in %s as %s", (language, expectedName) => {
            expect(readLocalizedStrings(language)).toContain(`CFBundleDisplayName = "${expectedName}";`);
        });

        it("shows the logo on the splash screen", () => {
            expect(readFile("Ippo/SplashScreen.storyboard")).toContain('image="SplashScreenLogo"');
        });

        it("stays light in dark mode", () => {
            expect(readInfoPlistValue("UIUserInterfaceStyle")).toBe("<string>Light</string>");
        });

        it("allows all four orientations", () => {
            expect(readInfoPlistValue("UISupportedInterfaceOrientations").match(/<string>/g)).toHaveLength(4);
        });

        it("targets iPhone and iPad", () => {
            expect(readFile("Ippo.xcodeproj/project.pbxproj")).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
        });
    });
}
