import type { Database } from "./database";
import { hasSameItems } from "./list";
import type { Settings } from "./settings";
import { UserError } from "./userError";

/** Throws when a change touches records that a lock guards, whichever screen made the change. */
export function assertUnlocked(previous: Database, next: Database, settings: Settings): void {
    const changesCardsOrPages = !hasSameItems(previous.cards, next.cards) || !hasSameItems(previous.pages, next.pages);
    if (settings.cardEditLock && changesCardsOrPages) throw new UserError("cardEditLocked");

    const changesStepSets = !hasSameItems(previous.stepSets, next.stepSets);
    if (settings.stepsEditLock && changesStepSets) throw new UserError("stepsEditLocked");
}
