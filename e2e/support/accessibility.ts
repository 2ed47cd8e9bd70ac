import type { Locator, Page } from "@playwright/test";
import axe from "axe-core";
import { getButton } from "./controls";

const MIN_TARGET_SIZE = 48;
const MIN_LEARNER_TARGET_SIZE = 64;
const CONTROL_ROLES = ["button", "link", "tab", "checkbox", "radio", "textbox", "searchbox"] as const;

declare global {
    interface Window {
        axe: typeof axe;
    }
}

/** Runs axe with its default rules, and describes each element that has a serious or critical violation. */
export async function findAxeViolations(page: Page): Promise<string[]> {
    await page.addScriptTag({ content: axe.source });
    const violations = await page.evaluate(async () => {
        const results = await window.axe.run({ resultTypes: ["violations"] });
        return results.violations;
    });
    return violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Locates the touch target of every control that a screen reader can reach. */
function getTouchTargets(page: Page): Locator {
    // The whole row of a switch toggles it.
    let targets = page.getByRole("switch").locator("../..");
    for (const role of CONTROL_ROLES) targets = targets.or(page.getByRole(role));
    return targets;
}

/** Describes each of `targets` whose width or height is less than `minSize`. */
async function findSmallTargets(targets: Locator, minSize: number): Promise<string[]> {
    await targets.first().waitFor();
    const sizes = await targets.evaluateAll((elements: HTMLElement[]) =>
        elements.map((element) => ({
            label: element.ariaLabel ?? element.textContent,
            width: element.offsetWidth,
            height: element.offsetHeight,
        })),
    );
    return sizes
        .filter(({ width, height }) => width < minSize || height < minSize)
        .map(({ label, width, height }) => `"${label}" is ${width} x ${height}, less than ${minSize}`);
}

/** Lists the axe violations and the undersized touch targets of the visible screen. */
export async function findAccessibilityViolations(
    page: Page,
    learnerButtonLabels: (string | RegExp)[] = [],
): Promise<string[]> {
    const violations = await findSmallTargets(getTouchTargets(page), MIN_TARGET_SIZE);
    for (const label of learnerButtonLabels) {
        violations.push(...(await findSmallTargets(getButton(page, label), MIN_LEARNER_TARGET_SIZE)));
    }
    return [...violations, ...(await findAxeViolations(page))];
}
