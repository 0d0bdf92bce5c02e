import { sumValues, type TrainingSession } from '@solemap/core';

const SCREEN_STYLES = `
main, .exercise { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; }
main > header { padding: 0 8px 4px; }
h2 { font-size: 1.5rem; line-height: 1.25; letter-spacing: -0.02em; }
small, .label { display: block; font-size: 0.8125rem; font-weight: 400; letter-spacing: 0; color: var(--muted-text); }
.card { display: grid; grid-template-columns: minmax(0, 1fr); gap: 8px; align-content: start; }
.definitions { position: absolute; width: 0; height: 0; }
.chart { width: 100%; margin-top: 8px; overflow: visible; }
.chart line { stroke: var(--muted-text); stroke-dasharray: 2 4; }
.chart circle { fill: var(--accent-text); }
.chart text { font-size: 11px; fill: var(--muted-text); }
.soles { flex: none; width: 32px; --bar-height: 4px; }
.soles svg { display: block; fill: var(--line); }
.bar { position: relative; height: var(--bar-height); margin-top: var(--bar-height); border-radius: 8px; background: var(--line); }
.bar div { position: absolute; height: 100%; background: var(--accent-text); }
.bar .left { border-radius: 8px 0 0 8px; }
.bar .right { border-radius: 0 8px 8px 0; }
.bar::after { content: ''; position: absolute; inset: -25% calc(50% - 0.5px); background: var(--text); }
.comparison { gap: 12px; text-align: center; }
.visits { display: grid; grid-auto-flow: column; grid-auto-columns: minmax(0, 1fr); gap: 12px; }
.visits > div { display: grid; grid-template-rows: 1fr; gap: 8px; justify-items: center; }
.visits .soles { width: 96px; --bar-height: 6px; }
.comparison p { font-size: 0.875rem; text-wrap: balance; }
.note p { white-space: pre-line; }
.totals { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 8px 24px; padding: 8px 24px; }
.totals div { display: flex; flex-direction: column-reverse; }
.totals dd { font-size: 1.5rem; font-weight: 700; letter-spacing: -0.02em; }
.sets ol { padding: 0; list-style: none; }
.sets li { display: flex; align-items: center; gap: 12px; padding-block: 8px; break-inside: avoid; }
.set-number { flex: none; min-width: 1.25em; text-align: center; color: var(--muted-text); }
.set-text { flex: 1; min-width: 0; }
.set-text b { display: block; font-weight: 600; }
.set-balance { font-size: 0.875rem; font-variant-numeric: tabular-nums; }
footer { padding: 8px 24px; }
@media screen and (max-width: 480px) {
    .sets li { display: grid; grid-template-columns: auto auto minmax(0, 1fr); row-gap: 0; }
    .set-number, .sets .soles { grid-row: span 2; }
}
@media print, (min-width: 640px) {
    .exercise { grid-template-columns: minmax(0, 6fr); grid-auto-flow: column; grid-auto-columns: minmax(0, 5fr); }
}
`;

// Each block has a height that `getPrintScale` can compute without measuring text.
const PRINT_STYLES = `
@page { margin: 12mm; }
@media print {
    html { font-size: 13px; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { max-width: none; padding: 0; }
    .brand { margin: 0 8px 8px; }
    main, .exercise { gap: 8px; }
    h2 { font-size: 1.25rem; }
    .card { gap: 4px; padding: 12px 16px; border-radius: 16px; }
    .visits > div { gap: 4px; }
    .visits .soles { width: 72px; }
    .totals, footer { padding: 0 16px; }
    .totals { justify-content: start; column-gap: 48px; }
    .sets ol { columns: 2; column-gap: 32px; }
    .sets li { height: 52px; padding: 0; gap: 8px; }
    .sets .soles { width: 28px; }
    .set-text > * { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
}
`;

const COMPACT_PRINT_STYLES = `
@media print {
    .note p { white-space: normal; }
    .sets ol { columns: 3; column-gap: 24px; }
    .sets li, .set-balance { font-size: 10px; }
    .sets li { height: 15px; gap: 4px; }
    .sets .soles, .set-text small { display: none; }
}
`;

/** Upper bounds in CSS pixels. `sheet` is Letter's height inside the margins; A4 is longer. */
const PRINT_HEIGHTS = { sheet: 960, frame: 260, exercise: 240, noteFrame: 52, noteLine: 19 };
const SET_ROW_HEIGHTS = { full: 52, compact: 15 };
/** In half-width characters, on A4. */
const NOTE_LINE_LENGTH = 84;
/** Below this scale, compact rows are easier to read than full ones. */
const MIN_FULL_LAYOUT_SCALE = 0.8;

const countNoteLines = (paragraph: string): number => {
    const wideCharacterCount = paragraph.match(/[^ -?a-z]|[mw]/gu)?.length ?? 0;
    return Math.ceil((paragraph.length + wideCharacterCount + 1) / NOTE_LINE_LENGTH);
};

/** Returns the scale at which `session` fits one sheet. */
const getPrintScale = ({ sets, coachNote }: TrainingSession, isCompact: boolean): number => {
    const { sheet, frame, exercise, noteFrame, noteLine } = PRINT_HEIGHTS;
    const paragraphs = coachNote ? (isCompact ? [coachNote] : coachNote.split(/[\r\n]/)) : [];
    const height =
        frame +
        exercise * new Set(sets.map((set) => set.exercise)).size +
        (coachNote ? noteFrame + noteLine * sumValues(paragraphs.map(countNoteLines)) : 0) +
        (isCompact
            ? SET_ROW_HEIGHTS.compact * Math.ceil(sets.length / 3)
            : SET_ROW_HEIGHTS.full * Math.ceil(sets.length / 2));
    return Math.min(1, sheet / height);
};

/** Returns the CSS of the summary page, which prints `session` on one sheet of A4 or Letter. */
export const getSummaryStyles = (session: TrainingSession): string => {
    const isCompact = getPrintScale(session, false) < MIN_FULL_LAYOUT_SCALE;
    return (
        SCREEN_STYLES +
        PRINT_STYLES +
        (isCompact ? COMPACT_PRINT_STYLES : '') +
        `@media print { body { zoom: ${getPrintScale(session, isCompact).toFixed(2)}; } }`
    );
};
