import { LANGUAGES } from "@/models/language";
import { findAccessibilityViolations } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { openScreenState, SCREEN_STATES } from "./support/screenStates";

for (const language of LANGUAGES) {
    test.describe(language, () => {
        test.use({ locale: language });

        for (const [stateName, { listLearnerButtons }] of Object.entries(SCREEN_STATES)) {
            test(`${stateName} has no accessibility violation`, async ({ page }) => {
                const app = await openScreenState(page, stateName, language);

                const violations = await findAccessibilityViolations(page, listLearnerButtons?.(app));

                expect(violations).toEqual([]);
            });
        }
    });
}
