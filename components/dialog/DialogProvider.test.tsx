import { render, screen } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { Button } from "@/components/button/Button";
import { createI18n } from "@/locales/createI18n";
import { pressHardwareBack } from "@/test/helpers/deviceEvents";
import { doubleTapButton, pressButton, typeText } from "@/test/helpers/interactions";
import { advanceTime } from "@/test/helpers/renderApp";
import { DialogProvider, useDialogs } from "./DialogProvider";

const FRAME_DURATION_MS = 16;

async function openDialog(showDialog) {
    function OpenButton() {
        const dialogs = useDialogs();
        return <Button label="Open" onPress={() => showDialog(dialogs)} />;
    }

    render(
        <I18nextProvider i18n={createI18n("en")}>
            <DialogProvider>
                <OpenButton />
            </DialogProvider>
        </I18nextProvider>,
    );
    await pressButton("Open");
}

describe("confirmation", () => {
    async function openConfirmation() {
        const onConfirm = jest.fn();
        await openDialog((dialogs) => dialogs.showConfirmation({ title: "Sure?", confirmLabel: "Delete", onConfirm }));
        return onConfirm;
    }

    it("hides the screen below it from screen readers", async () => {
        await openConfirmation();
        expect(screen.queryByRole("button", { name: "Open" })).toBeNull();
    });

    it("moves the focus of a screen reader to its title", async () => {
        await openConfirmation();
        await advanceTime(FRAME_DURATION_MS);
        const [element, eventType] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
        expect([element.props.children, eventType]).toEqual(["Sure?", "focus"]);
    });

    it("confirms once when the button is pressed twice before a render", async () => {
        const onConfirm = await openConfirmation();
        await doubleTapButton("Delete");
        expect(onConfirm).toHaveBeenCalledTimes(1);
    });

    it("does not confirm on Cancel", async () => {
        const onConfirm = await openConfirmation();
        await pressButton("Cancel");
        expect(onConfirm).not.toHaveBeenCalled();
    });

    it("closes on Android's Back button", async () => {
        await openConfirmation();
        await pressHardwareBack();
        expect(screen.queryByText("Sure?")).toBeNull();
    });
});

describe("name prompt", () => {
    async function submitName(name) {
        const onSubmit = jest.fn();
        await openDialog((dialogs) =>
            dialogs.showNamePrompt({ title: "Rename", confirmLabel: "Save", maxLength: 3, onSubmit }),
        );
        await typeText("Name", name);
        await pressButton("Save");
        return onSubmit;
    }

    it("submits the trimmed name", async () => {
        expect(await submitName("\u3000👨‍👩‍👧あa ")).toHaveBeenCalledWith("👨‍👩‍👧あa");
    });

    it.each([
        [" \u3000", "Enter a name"],
        ["abcd", "Use up to 3 characters"],
    ])("stays open for %j and shows %j", async (name, expectedMessage) => {
        await submitName(name);
        expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    });
});
