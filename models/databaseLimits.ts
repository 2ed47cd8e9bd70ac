import {
    MAX_CARD_COUNT,
    MAX_DATABASE_BYTES,
    MAX_PAGE_COUNT,
    MAX_REWARD_COUNT,
    MAX_STEP_COUNT,
    MAX_STEP_SET_COUNT,
} from "@/constants/limits";
import type { Database } from "./database";
import { memoizeByReference } from "./memoize";
import { UserError, type UserErrorCode } from "./userError";

/** An upper bound for the stored document's keys, `schemaVersion` and `revision`. */
const ENVELOPE_BYTE_COUNT = 256;

const textEncoder = new TextEncoder();

/** The length of `text` in UTF-8. */
export function getByteCount(text: string): number {
    return textEncoder.encode(text).length;
}

const getCollectionByteCount = memoizeByReference((records: object[]) => getByteCount(JSON.stringify(records)));

function getDatabaseByteCount({ cards, pages, stepSets }: Database): number {
    return [cards, pages, stepSets].reduce(
        (sum, records) => sum + getCollectionByteCount(records),
        ENVELOPE_BYTE_COUNT,
    );
}

interface Limit {
    code: UserErrorCode;
    maximum: number;
    getValue: (database: Database) => number;
}

const LIMITS: Limit[] = [
    { code: "cardLimit", maximum: MAX_CARD_COUNT, getValue: ({ cards }) => cards.length },
    { code: "pageLimit", maximum: MAX_PAGE_COUNT, getValue: ({ pages }) => pages.length },
    { code: "stepSetLimit", maximum: MAX_STEP_SET_COUNT, getValue: ({ stepSets }) => stepSets.length },
    {
        code: "stepLimit",
        maximum: MAX_STEP_COUNT,
        getValue: ({ stepSets }) => Math.max(0, ...stepSets.map((stepSet) => stepSet.cardIds.length)),
    },
    {
        code: "rewardLimit",
        maximum: MAX_REWARD_COUNT,
        getValue: ({ stepSets }) => Math.max(0, ...stepSets.map((stepSet) => stepSet.rewardCardIds.length)),
    },
    { code: "databaseSizeLimit", maximum: MAX_DATABASE_BYTES, getValue: getDatabaseByteCount },
];

/** Throws when a change grows the database past a limit. One that recovery left above a limit can still shrink. */
export function assertWithinLimits(previous: Database, next: Database): void {
    for (const { code, maximum, getValue } of LIMITS) {
        const value = getValue(next);
        if (value > maximum && value > getValue(previous)) throw new UserError(code);
    }
}
