import { useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/text/AppText";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useStores } from "@/hooks/useStores";
import { PASSCODE_LENGTH } from "@/models/passcode";
import { NumberPad } from "./NumberPad";
import { PasscodeBoxes } from "./PasscodeBoxes";

/** In a lower window, such as a phone in landscape, the pad is beside the boxes. */
const MIN_STACKED_WINDOW_HEIGHT = 500;

interface PasscodeFormProps {
    title: string;
    message: string;
    /** Disables the pad and replaces the error message. */
    disabledMessage?: string;
    /** Called on the last digit. Resolves to an error message, or to null when `passcode` is accepted. */
    onSubmit: (passcode: string) => Promise<string | null>;
}

export function PasscodeForm({ title, message, disabledMessage, onSubmit }: PasscodeFormProps) {
    const { reportError } = useStores();
    const isStacked = useWindowDimensions().height >= MIN_STACKED_WINDOW_HEIGHT;
    const [digits, setDigits] = useState("");
    const [errorMessage, setErrorMessage] = useState<string | null>(null);
    const isSubmitting = digits.length === PASSCODE_LENGTH;
    useAnnouncement(errorMessage ?? undefined);

    async function submitPasscode(passcode: string): Promise<void> {
        try {
            setErrorMessage(await onSubmit(passcode));
        } catch (error) {
            reportError(error);
        }
        setDigits("");
    }

    function appendDigit(digit: string): void {
        if (isSubmitting) return;
        const nextDigits = digits + digit;
        setDigits(nextDigits);
        setErrorMessage(null);
        if (nextDigits.length === PASSCODE_LENGTH) void submitPasscode(nextDigits);
    }

    function deleteDigit(): void {
        if (!isSubmitting) setDigits(digits.slice(0, -1));
    }

    return (
        <ScrollView contentContainerClassName="grow" alwaysBounceVertical={false}>
            <View className={`grow justify-center p-4 ${isStacked ? "items-center gap-3" : "flex-row gap-8"}`}>
                <View className={`max-w-dialog items-center justify-center gap-3 ${isStacked ? "w-full" : "flex-1"}`}>
                    <AppText role="heading" variant="title2" className="text-center">
                        {title}
                    </AppText>
                    <AppText variant="subhead" color="secondaryText" className="text-center">
                        {message}
                    </AppText>
                    <PasscodeBoxes digitCount={digits.length} />
                    {/* The minimum height keeps the keys from moving when a message appears. */}
                    <AppText variant="subhead" color="danger" className="min-h-5 text-center">
                        {disabledMessage ?? errorMessage}
                    </AppText>
                </View>
                <NumberPad
                    isDisabled={disabledMessage !== undefined}
                    onDigitPress={appendDigit}
                    onDeletePress={deleteDigit}
                />
            </View>
        </ScrollView>
    );
}
