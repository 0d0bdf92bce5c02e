@import '../../kiosk/src/screen/page/theme.css';
@import './controls.css';

:root {
    --bezel: #333;
    --error: #fca5a5;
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

h1,
h2 {
    font-size: 16px;
}

.kiosk {
    width: 100%;
    aspect-ratio: 16 / 9;
    max-height: 50vh;
    border: 10px solid var(--bezel);
    border-radius: 32px;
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

h1 span,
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
