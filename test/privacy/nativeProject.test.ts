import { Platform } from "react-native";
import { defineAndroidProjectTests } from "./androidProjectTests";
import { defineIosProjectTests } from "./iosProjectTests";

// Each Jest preset generates and checks the project of its own platform only.
describe(
    `the generated ${Platform.OS} project`,
    Platform.select({ android: defineAndroidProjectTests, ios: defineIosProjectTests }),
);
