export function CardViewerScreen() {
    return null;
}
