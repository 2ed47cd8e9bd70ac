import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { Platform } from "react-native";
import { cssToReactNativeRuntime } from "react-native-css-interop/css-to-rn";

const SOURCE_DIRECTORIES = ["app", "screens", "components"];

/** Runs the two steps of NativeWind's Metro plugin, and returns the rules by class name. */
function compileNativeRules() {
    const css = execFileSync(
        process.execPath,
        [require.resolve("tailwindcss/lib/cli"), "--input", "app/global.css", "--no-autoprefixer"],
        { env: { ...process.env, NATIVEWIND_OS: Platform.OS }, encoding: "utf8", stdio: "pipe" },
    );
    return cssToReactNativeRuntime(css).rules;
}

/** Tailwind also compiles words such as `filter` from code, so only lines that assign classes are read. */
function readClassNames(directory) {
    return fs
        .readdirSync(directory, { recursive: true })
        .filter((fileName) => fileName.endsWith(".tsx"))
        .flatMap((fileName) => fs.readFileSync(path.join(directory, fileName), "utf8").split("\n"))
        .filter((line) => /class(Name)? ?[=:]/i.test(line))
        .flatMap((line) => line.split(/[\s"`]/));
}

it("uses no class that NativeWind cannot compile for a phone", () => {
    const rules = compileNativeRules();
    const classNames = SOURCE_DIRECTORIES.flatMap(readClassNames);
    expect(classNames.filter((className) => rules[className]?.warnings)).toEqual([]);
});
