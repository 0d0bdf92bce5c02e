.feet {
    display: flex;
    flex-direction: column;
    grid-area: feet;
    gap: 1.5rem;
    min-height: 0;
    text-align: center;
}

.feet svg {
    flex: 1 1 0;
    width: 100%;
    min-height: 0;
}

.sole {
    clip-path: url('#sole');
}

.feet text {
    font-size: 21px;
    font-weight: 700;
    letter-spacing: -0.03em;
    text-anchor: middle;
}

.feet :is(.inner, .outer) {
    font-size: 14px;
}

.feet circle {
    fill: var(--text);
    stroke: var(--background);
    stroke-width: 2;
}

.balance-track {
    position: relative;
    height: 6rem;
    margin-top: 1rem;
    border-radius: 3rem;
    background: var(--track);
}

.balance-track div {
    position: absolute;
    height: 100%;
    background: var(--accent);
}

.balance-track .left {
    border-radius: 3rem 0 0 3rem;
}

.balance-track .right {
    border-radius: 0 3rem 3rem 0;
}

.balance-track::after {
    position: absolute;
    inset: -0.7rem calc(50% - 0.2rem);
    background: var(--text);
    content: '';
}

.balance-labels {
    display: flex;
    justify-content: space-between;
    font-size: 5.4rem;
    font-variant-numeric: tabular-nums;
    font-weight: 700;
    letter-spacing: -0.03em;
    white-space: nowrap;
}

.balance-labels .lighter {
    color: var(--muted);
}
