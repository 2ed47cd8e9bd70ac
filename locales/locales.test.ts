import { createI18n } from "./createI18n";
import { en } from "./en";
import { ja } from "./ja";

const NAME_WITH_TEMPLATE_SYNTAX = `🧼 "e\u0301" {{name}} {{count}} {{position}} $t(common.save) $& <b>`;

function listStrings(resources, prefix = "") {
    return Object.entries(resources).flatMap(([key, value]) =>
        typeof value === "string" ? [[prefix + key, value]] : listStrings(value, `${prefix}${key}.`),
    );
}

function getPlaceholderNames(text) {
    return [...text.matchAll(/{{(\w+)}}/g)].map(([, placeholderName]) => placeholderName).sort();
}

/** A singular form may spell its count out, so it is not compared. */
function listPlaceholders(resources) {
    return listStrings(resources)
        .filter(([key]) => !key.endsWith("_one"))
        .map(([key, text]) => [key, getPlaceholderNames(text)]);
}

it("uses the same keys and placeholders in English and Japanese", () => {
    expect(Object.fromEntries(listPlaceholders(ja))).toEqual(Object.fromEntries(listPlaceholders(en)));
});

it("has no kanji in the text that the learner sees in Steps", () => {
    expect(listStrings(ja.steps).filter(([, text]) => /\p{Script=Han}/u.test(text))).toEqual([]);
});

it.each([
    ["finished", "できた"],
    ["allDone", "ぜんぶ できた"],
    ["restart", "もういちど"],
    ["goBack", "もどる"],
    ["now", "いま"],
    ["next", "つぎ"],
])("steps.%s is %s in Japanese", (key, expected) => {
    expect(ja.steps[key]).toBe(expected);
});

describe.each([
    ["en", en],
    ["ja", ja],
])("%s", (language, resources) => {
    const { t } = createI18n(language);
    const stringsWithName = listStrings(resources).filter(([, text]) => text.includes("{{name}}"));

    it.each(stringsWithName)("%s shows a name exactly as typed", (key, text) => {
        const name = `${NAME_WITH_TEMPLATE_SYNTAX} ${text}`;
        const otherValues = Object.fromEntries(
            getPlaceholderNames(text).map((placeholderName) => [placeholderName, 2]),
        );

        expect(t(key, { replace: { ...otherValues, name } })).toContain(name);
    });
});
