export function RecordVoicesScreen() {
    return null;
}
