import { colors } from "@/theme/colors";
import { getMergedPermissions } from "./androidPermissions";
import { setUpNativeProject } from "./nativeProject";

export function defineAndroidProjectTests() {
    const { readFile } = setUpNativeProject("android");
    const readManifest = (sourceSet = "main") => readFile(`app/src/${sourceSet}/AndroidManifest.xml`);
    const readResource = (resourcePath) => readFile(`app/src/main/res/${resourcePath}`);

    describe("backup", () => {
        it("is disabled", () => {
            expect(readManifest()).toContain('android:allowBackup="false"');
        });

        it("follows the data extraction rules", () => {
            expect(readManifest()).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
        });

        describe.each(["cloud-backup", "device-transfer"])("%s", (sectionName) => {
            it.each(["root", "file", "database", "sharedpref", "external", "device_root"])("excludes %s", (domain) => {
                const [, section] = readResource("xml/data_extraction_rules.xml").split(sectionName);

                expect(section).toContain(`<exclude domain="${domain}" path="."/>`);
            });
        });
    });

    describe("permissions", () => {
        it("of a release build are those that features need, without INTERNET", () => {
            expect(getMergedPermissions([readManifest(), readManifest("release")])).toEqual([
                "ACCESS_NETWORK_STATE",
                "CAMERA",
                "MODIFY_AUDIO_SETTINGS",
                "RECORD_AUDIO",
                "VIBRATE",
                "WRITE_EXTERNAL_STORAGE",
            ]);
        });

        it("of a debug build include INTERNET, which Metro needs", () => {
            expect(getMergedPermissions([readManifest(), readManifest("debug")])).toContain("INTERNET");
        });

        it("include WRITE_EXTERNAL_STORAGE up to API 28 only", () => {
            expect(readManifest()).toContain('WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28" tools:replace=');
        });
    });

    it("declares no background service", () => {
        expect(readManifest()).not.toContain("<service");
    });

    describe("identity", () => {
        it.each([
            ["values", "Ippo"],
            ["values-b+ja", '"いっぽ"'],
        ])("names the app in %s as %s", (directory, expectedName) => {
            expect(readResource(`${directory}/strings.xml`)).toContain(`"app_name">${expectedName}<`);
        });

        it.each([
            ["iconBackground", colors.accent],
            ["colorPrimary", colors.accent],
            ["splashscreen_background", colors.background],
        ])("takes %s from the theme", (colorName, expectedColor) => {
            expect(readResource("values/colors.xml")).toContain(`"${colorName}">${expectedColor}<`);
        });

        it("has a monochrome icon", () => {
            expect(readResource("mipmap-anydpi-v26/ic_launcher.xml")).toContain("<monochrome");
        });

        it("stays light in dark mode", () => {
            expect(readResource("values/styles.xml")).toContain('"AppTheme" parent="Theme.AppCompat.Light.');
        });

        it("allows every orientation", () => {
            expect(readManifest()).toContain('android:screenOrientation="unspecified"');
        });
    });
}
