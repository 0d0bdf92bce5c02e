button,
select,
.field,
.chips label {
    display: inline-flex;
    align-items: center;
    gap: 8px;
    min-height: 44px;
    padding: 0 18px;
    border: 0;
    border-radius: 999px;
    background: var(--control);
    color: inherit;
    font: inherit;
    font-weight: 600;
    cursor: pointer;
}

:is(button, .chips label):hover {
    background-image: linear-gradient(#ffffff1a 0 0);
}

button:active,
button:disabled {
    opacity: 0.7;
}

:focus-visible,
.chips label:has(:focus-visible) {
    outline: 2px solid var(--text);
    outline-offset: 2px;
}

select {
    width: 190px;
    border-right: 12px solid transparent;
    padding-right: 4px;
    text-overflow: ellipsis;
}

.primary {
    background: var(--accent);
    color: var(--background);
}

.copy {
    display: grid;
    gap: 0;
    width: 100%;
    padding: 6px 14px;
    border-radius: 16px;
    user-select: text;
}

.copy span {
    color: var(--muted);
    font-size: 12px;
    font-weight: 400;
}

.controls,
.chips {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px;
    padding: 0;
    border: 0;
}

.field {
    color: var(--muted);
}

.field input {
    width: 48px;
    border: 0;
    background: none;
    color: var(--text);
    font: inherit;
}

.chips label {
    position: relative;
    min-height: 34px;
    padding: 0 14px;
    font-weight: 400;
}

.chips label:has(:checked) {
    background: var(--text);
    color: var(--background);
}

.chips input {
    position: absolute;
    opacity: 0;
}

.switch {
    display: flex;
    align-items: center;
    gap: 8px;
    cursor: pointer;
}

.switch input {
    width: 40px;
    height: 24px;
    border-radius: 12px;
    appearance: none;
    background: radial-gradient(circle, currentColor 8px, transparent 9px) left / 24px no-repeat
        var(--bezel);
    color: var(--muted);
    cursor: inherit;
    transition: background 0.15s;
}

.switch input:checked {
    background-color: var(--accent);
    background-position: right;
    color: var(--background);
}
