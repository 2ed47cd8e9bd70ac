export function SavedStepsScreen() {
    return null;
}
