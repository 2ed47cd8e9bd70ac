/** Matches text in the system font. Card names and icons set their own font family inline. */
const SYSTEM_TEXT_SELECTOR = `input, [dir]:not([style*="font-family"]), [style*="system-ui"]`;

/** react-native-web ignores `thumbColor` while a Switch is on. */
const SWITCH_THUMB_SELECTOR = `div:has(+ input[role="switch"])`;

const PHONE_STYLES = `
    ${SYSTEM_TEXT_SELECTOR} { font-family: Inter, "Noto Sans CJK JP", system-ui, sans-serif !important; }
    ${SWITCH_THUMB_SELECTOR} { background-color: white !important; }
    input { outline: none; }
`;

/** Makes the preview resemble a phone. The fonts apply where they are installed, and are never downloaded. */
export function installPhoneStyles(): void {
    const styleElement = document.createElement("style");
    styleElement.textContent = PHONE_STYLES;
    document.head.append(styleElement);
}
