/** The bar is full at this distance from an even left share: 70 / 30. */
const FULL_BAR_OFFSET = 0.2;

/** Fractions of the track's width, from its left end. */
export interface BalanceBarFill {
    start: number;
    width: number;
}

/** The fill grows from the middle of the track toward the heavier foot. */
export const getBalanceBarFill = (leftShare: number | null): BalanceBarFill => {
    'worklet';
    const offset = (leftShare ?? 0.5) - 0.5;
    const width = Math.min(Math.abs(offset) / FULL_BAR_OFFSET, 1) / 2;
    return { start: offset > 0 ? 0.5 - width : 0.5, width };
};
