/** The colors and type of the app's theme. A page always prints in the light colors. */
export const PAGE_STYLES = `
:root {
    color-scheme: light;
    --background: #ffffff; --card: #f5f5f5; --text: #0b0b0b; --muted-text: #5f5f5f;
    --accent-text: #0f766e; --line: #d9d9d9;
}
@media screen and (prefers-color-scheme: dark) {
    :root {
        color-scheme: dark;
        --background: #0a0a0a; --card: #171717; --text: #fafafa; --muted-text: #a3a3a3;
        --accent-text: #5eead4; --line: #333333;
    }
}
* { box-sizing: border-box; margin: 0; }
body {
    max-width: 720px; margin: 0 auto; padding: 24px 16px;
    background: var(--background); color: var(--text);
    font: 1rem/1.4 Inter, system-ui, sans-serif; overflow-wrap: anywhere;
}
:lang(ko) { word-break: keep-all; }
h1 { font-size: 1.75rem; font-weight: 800; line-height: 1.2; letter-spacing: -0.02em; }
.brand { display: flex; align-items: center; gap: 8px; margin-bottom: 24px; font-weight: 700; }
.brand svg { height: 1.75rem; fill: var(--accent-text); }
.card { padding: 24px; border-radius: 32px; background: var(--card); }
.muted { color: var(--muted-text); }
`;
