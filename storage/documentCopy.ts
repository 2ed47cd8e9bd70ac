import * as z from "zod/mini";
import { MAX_DATABASE_BYTES } from "@/constants/limits";
import { getByteCount } from "@/models/databaseLimits";
import { UserError } from "@/models/userError";
import { logFailure } from "@/services/logger";
import { migrateData, SCHEMA_VERSION } from "./migrations";
import type { DocumentDefinition } from "./types";

const versionSchema = z.object({ schemaVersion: z.int().check(z.positive()) });

const envelopeSchema = z.object({
    revision: z.int().check(z.nonnegative()),
    isResetPending: z.optional(z.boolean()),
    data: z.unknown(),
});

export interface Envelope<Data> {
    revision: number;
    /** True from the write that commits a reset until the files of the old data are deleted. */
    isResetPending: boolean;
    data: Data;
}

/** A `partial` copy has invalid records or fields, which `data` lacks. */
export interface UsableCopy<Data> extends Envelope<Data> {
    status: "valid" | "partial";
    text: string;
    rawData: unknown;
}

/** The result of reading the stored value, a snapshot or a recovery file. */
export type DocumentCopy<Data> =
    | UsableCopy<Data>
    | { status: "invalid" | "newerVersion"; text: string }
    | { status: "missing" }
    | { status: "rejected" };

export function isUsableCopy<Data>(copy: DocumentCopy<Data>): copy is UsableCopy<Data> {
    return copy.status === "valid" || copy.status === "partial";
}

/** Throws for a text that Android could not read back. Only a merge can produce one, since edits check the limit. */
export function serializeDocument({ revision, isResetPending, data }: Envelope<unknown>): string {
    const resetField = isResetPending ? { isResetPending } : {};
    const text = JSON.stringify({ schemaVersion: SCHEMA_VERSION, revision, ...resetField, data });
    if (getByteCount(text) > MAX_DATABASE_BYTES) throw new UserError("databaseSizeLimit");
    return text;
}

function parseCopy<Data>(definition: DocumentDefinition<Data>, text: string): DocumentCopy<Data> {
    try {
        const json: unknown = JSON.parse(text);
        const { schemaVersion } = versionSchema.parse(json);
        if (schemaVersion > SCHEMA_VERSION) return { status: "newerVersion", text };

        const { revision, isResetPending = false, data } = envelopeSchema.parse(json);
        const rawData = migrateData(definition.name, data, schemaVersion);
        const result = definition.validateData(rawData, null);
        if (!result) return { status: "invalid", text };

        const status = result.isComplete ? "valid" : "partial";
        return { status, text, revision, isResetPending, rawData, data: result.data };
    } catch (error) {
        logFailure(`parseCopy(${definition.name})`, error);
        return { status: "invalid", text };
    }
}

/** Never rejects: a rejection of `readText` becomes the status `rejected`. */
export async function readCopy<Data>(
    definition: DocumentDefinition<Data>,
    readText: () => Promise<string | null>,
): Promise<DocumentCopy<Data>> {
    try {
        const text = await readText();
        return text === null ? { status: "missing" } : parseCopy(definition, text);
    } catch (error) {
        logFailure(`readCopy(${definition.name})`, error);
        return { status: "rejected" };
    }
}
