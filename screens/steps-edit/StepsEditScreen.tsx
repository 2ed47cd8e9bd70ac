export function StepsEditScreen() {
    return null;
}
