export function StepSetOptionsScreen() {
    return null;
}
