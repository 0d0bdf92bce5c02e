import { expect, it } from 'vitest';

import { createDayModel, estimateEffect } from './effect';

const DAY_MEANS = [1, 2, 3, 5, 6, 7];

it.each([[[0]], [[-1, 0, 1]], [Array(50).fill(0)]])(
    "equals Student's t-test of the days' means, whatever the sets of a day (%#)",
    (setOffsets) => {
        const observations = DAY_MEANS.flatMap((mean, index) =>
            setOffsets.map((offset) => ({
                day: `2026-11-1${index}`,
                loadKg: 102.058,
                value: mean + offset,
            })),
        );

        // t = 4 / sqrt(2 / 3) with 4 degrees of freedom.
        expect(
            estimateEffect(createDayModel(observations, 1), (day) => Number(day >= '2026-11-13')),
        ).toMatchObject({
            size: expect.closeTo(4, 6),
            pValue: expect.closeTo(0.00805, 5),
        });
    },
);
