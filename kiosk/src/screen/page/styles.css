@import './theme.css';
@import './feet.css';

/* The screen is at least 160 × 90 rem, or 90 × 160 rem upright, whatever its resolution. */
:root {
    font-size: min(100vw / 160, 100vh / 90);
    line-height: 1.2;
    overflow-wrap: anywhere;
    word-break: keep-all;
    user-select: none;
}

main {
    display: flex;
    flex-direction: column;
    gap: 2.5rem;
    height: 100vh;
    padding: 4.5rem 6rem;
}

.stage {
    display: grid;
    flex: 1;
    grid-template:
        'header code' auto
        'summary code' minmax(0, 1fr)
        'footer code' auto / minmax(0, 1fr) 52rem;
    gap: 1rem 4rem;
    min-height: 0;
}

.stage:has(.feet) {
    grid-template:
        'header feet code' auto
        'summary feet code' minmax(0, 1fr)
        'footer feet code' auto / minmax(0, 1fr) 52rem 24rem;
}

header {
    grid-area: header;
}

h1 {
    overflow: hidden;
    color: var(--accent);
    font-size: 5.5rem;
    letter-spacing: -0.02em;
    text-overflow: ellipsis;
    white-space: nowrap;
}

.caption {
    color: var(--muted);
    font-size: 4rem;
}

.caption.large {
    font-size: 5rem;
}

.caption.small {
    font-size: 3rem;
}

.caption strong {
    color: var(--text);
    font-size: 7rem;
    font-variant-numeric: tabular-nums;
}

.summary {
    display: flex;
    flex: 1;
    flex-direction: column;
    grid-area: summary;
    justify-content: center;
    gap: 1.5rem;
    container-type: size;
}

.figure {
    font-size: min(38rem, 68cqh, 172cqw / var(--length));
    font-weight: 700;
    letter-spacing: -0.04em;
    line-height: 1;
    white-space: nowrap;
}

.figure:has(+ h2) {
    font-size: min(46cqh, 29cqw);
}

h2 {
    font-size: min(6rem, 17cqh);
    letter-spacing: -0.02em;
    line-height: 1.12;
    text-wrap: balance;
}

h2.message {
    font-size: min(11.5cqw, 18cqh);
}

footer {
    display: flex;
    flex-wrap: wrap;
    grid-area: footer;
    align-items: center;
    justify-content: space-between;
    gap: 2rem;
}

button {
    min-height: max(44px, 7rem);
    padding: 0 3.5rem;
    border: 0;
    border-radius: 99rem;
    background: var(--control);
    color: inherit;
    font: inherit;
    font-size: 3rem;
    font-weight: 700;
}

button:active {
    background: var(--track);
}

.code {
    --size: min(100cqw, 82cqh);
    display: grid;
    grid-area: code;
    align-content: center;
    grid-template-columns: minmax(0, 1fr);
    justify-items: center;
    gap: 1rem;
    container-type: size;
    text-align: center;
}

.feet ~ .code {
    align-content: start;
}

.tile {
    width: var(--size);
    height: var(--size);
    border-radius: 9%;
    background: #fff;
    shape-rendering: crispedges;
}

p.tile {
    display: grid;
    align-content: center;
    padding: 2rem;
    background: var(--card);
    color: var(--muted);
    font-size: max(3rem, var(--size) / 12);
}

.nonce {
    font-size: calc(var(--size) / 8.4);
    font-weight: 700;
    white-space: nowrap;
    user-select: all;
}

.notices {
    display: grid;
    gap: 1rem;
}

.notices:empty {
    display: none;
}

.notice {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    gap: 0.3rem 2rem;
    padding: 1.5rem 3rem;
    border-radius: 3.5rem;
    background: var(--warning-surface);
    font-size: 3.4rem;
}

.notices:has(.notice + .notice) .notice {
    padding-block: 1rem;
    font-size: 2.4rem;
}

.notice strong {
    color: var(--warning);
    font-size: 1.3em;
}

@media (orientation: portrait) {
    :root {
        font-size: min(100vw / 90, 100vh / 160);
    }

    .stage {
        grid-template:
            'header' auto
            'summary' minmax(0, 2fr)
            'code' minmax(0, 3fr)
            'footer' auto / minmax(0, 1fr);
        row-gap: 3rem;
    }

    .stage:has(.feet) {
        grid-template:
            'header code' minmax(27rem, auto)
            'summary summary' minmax(0, 1fr)
            'feet feet' minmax(0, 2fr)
            'footer footer' auto / minmax(0, 1fr) 22rem;
    }

    .summary {
        text-align: center;
    }

    footer {
        flex-wrap: nowrap;
    }

    button {
        white-space: nowrap;
    }
}
