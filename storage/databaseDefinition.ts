import * as z from "zod/mini";
import { cardSchema } from "@/models/card";
import type { Database } from "@/models/database";
import { mergeDatabases } from "@/models/databaseMerge";
import { repairDatabase } from "@/models/databaseRepair";
import type { Language } from "@/models/language";
import { pageSchema } from "@/models/page";
import { createSeedDatabase } from "@/models/seed";
import { stepSetSchema } from "@/models/stepSet";
import type { DocumentDefinition } from "./types";

const recordsSchema = z.array(z.unknown());
const collectionsSchema = z.object({ cards: recordsSchema, pages: recordsSchema, stepSets: recordsSchema });

/** The id of an invalid record may be unreadable, so every older record that is absent is added. */
function validateRecords<Item extends { id: string }>(
    schema: z.ZodMiniType<Item>,
    rawRecords: unknown[],
    olderRecords: Item[] = [],
): { records: Item[]; isComplete: boolean } {
    const records = rawRecords.map((record) => schema.safeParse(record).data).filter((record) => record !== undefined);
    if (records.length === rawRecords.length) return { records, isComplete: true };

    const validIds = new Set(records.map((record) => record.id));
    return { records: [...records, ...olderRecords.filter((record) => !validIds.has(record.id))], isComplete: false };
}

export function createDatabaseDefinition(language: Language): DocumentDefinition<Database> {
    const createSeed = () => createSeedDatabase(language, new Date().toISOString());

    return {
        name: "database",
        createFirstRunData: createSeed,
        createFallbackData: createSeed,

        validateData(rawData, olderData) {
            const collections = collectionsSchema.safeParse(rawData).data;
            if (!collections) return null;

            const cards = validateRecords(cardSchema, collections.cards, olderData?.cards);
            const pages = validateRecords(pageSchema, collections.pages, olderData?.pages);
            const stepSets = validateRecords(stepSetSchema, collections.stepSets, olderData?.stepSets);
            const database = { cards: cards.records, pages: pages.records, stepSets: stepSets.records };
            return {
                data: repairDatabase(database, language),
                isComplete: cards.isComplete && pages.isComplete && stepSets.isComplete,
            };
        },

        mergeData: (current, recovered, base) => repairDatabase(mergeDatabases(current, recovered, base), language),
    };
}
