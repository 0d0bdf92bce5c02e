@import './kiosk-screen.css';
@import './controls.css';

@font-face {
    font-family: Inter;
    font-weight: 400;
    src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}
@font-face {
    font-family: Inter;
    font-weight: 600;
    src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}
@font-face {
    font-family: Inter;
    font-weight: 800;
    src: url('@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf');
}

:root {
    --background: #0a0a0a;
    --card: #171717;
    --control: #2a2a2a;
    --bezel: #333;
    --text: #fafafa;
    --muted: #a3a3a3;
    --accent: #5eead4;
    --warning: #fdba74;
    --error: #fca5a5;
    color-scheme: dark;
}

* {
    box-sizing: border-box;
    margin: 0;
}

[hidden] {
    display: none !important;
}

body {
    display: flex;
    flex-wrap: wrap;
    align-items: flex-start;
    justify-content: center;
    gap: 32px;
    padding: 16px 24px;
    background: var(--background);
    color: var(--text);
    font:
        14px/1.45 Inter,
        system-ui,
        sans-serif;
}

main {
    display: grid;
    flex: 1 1 480px;
    gap: 12px;
    min-width: 0;
    max-width: 920px;
    container-type: inline-size;
}

h2 {
    font-size: 16px;
}

h2,
strong {
    font-weight: 600;
}

.phone {
    position: relative;
    flex: none;
    height: clamp(588px, 100vh - 32px, 864px);
    overflow: hidden;
    border: 10px solid var(--bezel);
    border-radius: 48px;
}

.phone iframe {
    display: block;
    width: min(390px, 100vw - 68px);
    height: 100%;
    border: 0;
}

.phone p {
    position: absolute;
    inset: 0;
    align-content: center;
    background: var(--background);
    color: var(--muted);
    text-align: center;
}

.columns {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(220px, 1fr));
    gap: 12px;
}

.card {
    display: grid;
    align-content: start;
    gap: 12px;
    padding: 20px 24px;
    border-radius: 32px;
    background: var(--card);
}

header {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px 20px;
}

header > :first-child {
    margin-right: auto;
}

.credentials {
    display: grid;
    gap: 6px;
}

.credentials .copy {
    justify-items: start;
}

.credentials:empty,
.error:empty {
    display: none;
}

.rows {
    display: grid;
    gap: 10px;
    max-height: 156px;
    padding: 0;
    overflow-y: auto;
    overflow-wrap: anywhere;
    white-space: pre-line;
}

.rows li {
    display: grid;
}

.rows:empty::before {
    content: attr(data-empty);
}

.rows strong {
    color: var(--text);
}

.rows,
.hint {
    color: var(--muted);
}

.stored {
    color: var(--accent);
}

.queued {
    color: var(--warning);
}

.error {
    color: var(--error);
}
