export function CardEditorScreen() {
    return null;
}
