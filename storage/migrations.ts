import type { DocumentName } from "./types";

/** Converts unvalidated data to the next schema version. A document without a function is unchanged. */
export type Migration = Partial<Record<DocumentName, (rawData: unknown) => unknown>>;

/** The entry at index `i` converts version `i + 1` to version `i + 2`. */
const MIGRATIONS: Migration[] = [];

export const SCHEMA_VERSION = MIGRATIONS.length + 1;

export function migrateData(
    name: DocumentName,
    rawData: unknown,
    schemaVersion: number,
    migrations = MIGRATIONS,
): unknown {
    return migrations.slice(schemaVersion - 1).reduce((data, migration) => migration[name]?.(data) ?? data, rawData);
}
