/* The colours are those of theme/colors.ts. */
:root {
    --background: #f2f2f7;
    --surface: #ffffff;
    --text: #1f2937;
    --secondary-text: #6e6e72;
    --separator: #e5e5ea;
    --disabled: #c7c7cc;
    --accent: #005fc7;
    --accent-tint: #e0ecf8;
    color-scheme: only light;
    -webkit-text-size-adjust: 100%;
}

* {
    box-sizing: border-box;
}

body {
    max-width: 48rem;
    margin: 0 auto;
    padding: 1rem 1rem 3rem;
    background: var(--background);
    color: var(--text);
    font:
        1.0625rem/1.5 -apple-system,
        Inter,
        Roboto,
        "Hiragino Sans",
        "Noto Sans CJK JP",
        system-ui,
        sans-serif;
    overflow-wrap: break-word;
}

body:lang(ja) {
    font-size: 1rem;
    line-height: 1.8;
    line-break: strict;
}

h1,
h2,
h3 {
    margin: 0;
    line-height: 1.3;
}
h1 {
    font-size: 2.125rem;
}
h2 {
    font-size: 1.5rem;
}
h3 {
    margin-top: 1.75rem;
    font-size: 1.1875rem;
}

p,
ol,
ul,
dl {
    margin: 0.75rem 0 0;
}
ol,
ul {
    padding-left: 1.4rem;
}
section li + li {
    margin-top: 0.5rem;
}
li::marker {
    color: var(--accent);
    font-weight: 600;
}

a {
    color: var(--accent);
}
a:active {
    opacity: 0.6;
}

/* A label, exactly as the app shows it. */
b {
    font-weight: 600;
}

/* Japanese has no spaces that would show where a label ends. */
b:lang(ja) {
    padding: 0.05em 0.25em;
    border-radius: 0.375rem;
    background: var(--background);
}

header {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    gap: 0.75rem;
}
header img {
    border-radius: 1rem;
}
header h1,
header p {
    width: 100%;
    margin: 0;
}
header a {
    padding: 0.75rem 1.25rem;
    border-radius: 1rem;
    background: var(--accent-tint);
    font-weight: 600;
    text-decoration: none;
}

nav,
section {
    margin-top: 1rem;
    border-radius: 1rem;
    background: var(--surface);
}
nav {
    overflow: hidden;
}

/* The negative margin clips the separator of the last row. */
nav ul {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(16rem, 1fr));
    margin: 0 0 -1px;
    padding: 0;
    list-style: none;
}
nav a {
    display: block;
    padding: 0.75rem 1rem;
    border-bottom: 1px solid var(--separator);
    text-decoration: none;
}

section {
    padding: 1.25rem 1rem;
}
[id] {
    scroll-margin-top: 1rem;
}

dt {
    padding-top: 0.75rem;
    border-top: 1px solid var(--separator);
    font-weight: 600;
}
dd {
    margin: 0.25rem 0 0.75rem;
}
dd:last-child {
    margin-bottom: 0;
}

.notice {
    padding: 0.75rem 1rem;
    border-radius: 0.75rem;
    background: var(--accent-tint);
}

.screens {
    display: flex;
    flex-wrap: wrap;
    justify-content: center;
    gap: 0.75rem;
    margin-top: 1rem;
}
figure {
    width: calc(50% - 0.375rem);
    max-width: 14rem;
    margin: 0;
}
figure.landscape {
    width: 100%;
    max-width: 36rem;
}
figure img {
    display: block;
    width: 100%;
    aspect-ratio: 390 / 844;
    border: 1px solid var(--disabled);
    border-radius: 0.75rem;
}
figure.landscape img {
    aspect-ratio: 1180 / 820;
}
figcaption {
    margin-top: 0.375rem;
    color: var(--secondary-text);
    font-size: 0.8125rem;
    line-height: 1.4;
    text-align: center;
}

@media (min-width: 40rem) {
    section {
        padding: 1.5rem;
    }
    nav a {
        padding-inline: 1.5rem;
    }
}
