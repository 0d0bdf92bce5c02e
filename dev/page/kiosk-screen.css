.kiosk {
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto;
    grid-template-rows: auto 1fr;
    gap: 12px 32px;
    padding: 28px 32px;
    border: 10px solid var(--bezel);
    border-radius: 40px;
    background: #000;
    color: var(--text);
    transition: background 0.3s;
}

.kiosk[data-state='active'] {
    --text: #0a0a0a;
    --muted: #134e4a;
    --control: #0000001f;
    background: var(--accent);
}

.kiosk h1 {
    font-size: 20px;
    font-weight: 800;
}

.kiosk h1 span {
    margin-left: 6px;
    color: var(--muted);
    font-weight: 400;
}

.badge {
    padding: 4px 12px;
    border-radius: 999px;
    background: var(--control);
    font-size: 12px;
    font-weight: 600;
}

.kiosk .offline {
    background: #431407;
    color: var(--warning);
}

.kiosk-status {
    display: grid;
    align-content: center;
    justify-items: start;
    gap: 16px;
}

.headline {
    max-width: 9em;
    font-size: 48px;
    font-weight: 800;
    letter-spacing: -0.03em;
    line-height: 1.08;
    overflow-wrap: anywhere;
    text-wrap: balance;
}

[data-state='active'] .headline {
    max-width: none;
    font-size: 26px;
}

.load {
    font-size: 72px;
    font-weight: 800;
    letter-spacing: -0.04em;
    line-height: 1.1;
}

.instruction {
    margin-top: 8px;
    color: var(--muted);
    font-size: 17px;
}

.instruction.offline {
    padding: 8px 16px;
    border-radius: 16px;
}

.kiosk-code {
    display: grid;
    grid-area: 1 / 2 / 3;
    justify-self: start;
    gap: 8px;
}

.kiosk-code img {
    border-radius: 20px;
}

.kiosk-code strong {
    font-size: 19px;
    letter-spacing: 0.06em;
}

@container (width < 560px) {
    .kiosk {
        grid-template-columns: minmax(0, 1fr);
    }

    .kiosk-code {
        grid-area: auto;
    }
}
