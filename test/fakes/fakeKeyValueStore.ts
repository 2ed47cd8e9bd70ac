import type { KeyValueStore } from "@/services/types";

interface FakeKeyValueStore extends KeyValueStore {
    values: Map<string, string>;
}

export function createFakeKeyValueStore(): FakeKeyValueStore {
    const values = new Map<string, string>();

    return {
        values,
        getItem: async (key) => values.get(key) ?? null,
        async setItem(key, value) {
            values.set(key, value);
        },
    };
}
