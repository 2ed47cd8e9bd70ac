import { resolveSvg } from "./resolveSvg";

describe("resolveSvg", () => {
    it("replaces a use element with the content of its part", () => {
        expect(resolveSvg(`<svg><use href="parts/eyes.svg"/></svg>`)).toContain("<circle");
    });

    it.each(["scale(0.5)", "scale(-0.5 0.5)"])("doubles the stroke width of a part with %s", (transform) => {
        const svg = resolveSvg(`<svg><use href="parts/drop.svg" transform="${transform}"/></svg>`);

        expect(svg).toContain(`transform="${transform}"><g stroke-width="4">`);
    });

    it("draws a black stroke that is 4 units wider behind an outlined stroke", () => {
        const svg = resolveSvg(`<svg><path class="outlined" stroke="#fff" stroke-width="5"/></svg>`);

        expect(svg).toContain(`stroke="#000" stroke-width="9"/><path class="outlined" stroke="#fff"`);
    });

    it("throws when a part does not exist", () => {
        expect(() => resolveSvg(`<svg><use href="parts/missing.svg"/></svg>`)).toThrow("missing.svg");
    });
});
