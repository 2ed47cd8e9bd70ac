const DEVELOPMENT_SOURCE_PATTERN = /^[\\/]?(dev|test|e2e|bench)[\\/]/;

/** `sourcePaths` come from a source map, where they are relative to the project root. */
export function findDevelopmentSources(sourcePaths: string[]): string[] {
    return sourcePaths.filter((sourcePath) => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath));
}

export function isWebUrl(text: string): boolean {
    return /^https?:\/\//.test(text) && URL.canParse(text);
}
