import { Dimensions, View } from "react-native";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);

// The app logs every failure that a test injects. `getLoggedMessages` returns what this transport receives.
jest.mock("react-native-logs", () => ({ ...jest.requireActual("react-native-logs"), consoleTransport: jest.fn() }));

// Jest has no layout engine. Every view and list measures as the window, and every list row as 150 points high.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
    function measureWindow() {
        const { width, height } = require("react-native").Dimensions.get("window");
        return { x: 0, y: 0, width, height };
    }

    return {
        ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
        measureParentSize: measureWindow,
        measureFirstChildLayout: measureWindow,
        measureItemLayout: () => ({ x: 0, y: 0, width: 122, height: 150 }),
    };
});

View.prototype.measure = (callback) => {
    const { width, height } = Dimensions.get("window");
    callback(0, 0, width, height, 0, 0);
};

global.requestIdleCallback = (callback) => setTimeout(callback);
