export function StepsFromPhotosScreen() {
    return null;
}
