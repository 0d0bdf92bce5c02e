import { getBarLayout, listBarTargets } from './bar-layout';

/** `null` is a day without sets. */
const createDays = (values: (number | null)[]) =>
    values.map((value, index) => ({
        dayKey: String(index),
        value: value ?? 0,
        hasSets: value !== null,
        label: '',
    }));

test('bar heights are proportional to their values', () => {
    const { bars } = getBarLayout(createDays([300, 600]), [0, 100]);

    expect(bars[1].height).toBe(2 * bars[0].height);
});

test.each([0, 5000])('a day with sets but no volume is taller than a day off, beside %d', (max) => {
    const { bars } = getBarLayout(createDays([null, 0, max]), [0, 100]);

    expect(bars[1].height).toBeGreaterThan(2 * bars[0].height);
});

test('narrow bars get wide targets that neither overlap nor leave the chart', () => {
    const values = Array.from({ length: 30 }, (_, day) =>
        [0, 1, 15, 29].includes(day) ? 1 : null,
    );

    const targets = listBarTargets(getBarLayout(createDays(values), [0, 300]), 44);

    expect(targets.map(({ left, width }) => [left, left + width])).toEqual([
        [0, 10],
        [10, 37],
        [133, 177],
        [273, 300],
    ]);
});
