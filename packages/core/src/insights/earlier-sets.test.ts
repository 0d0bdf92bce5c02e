import { describe, expect, it } from 'vitest';

import { createSet } from '../testing/records';
import { convertToKg } from '../units/mass';
import { findReferenceSet, getUsualRange } from './earlier-sets';

const set = createSet('2027-02-01T10:00:00Z', { index: 2 });

describe('findReferenceSet', () => {
    const sameLoadSet = createSet('2027-01-02T10:00:00Z', { loadKg: convertToKg(132.3, 'lb') });
    const previousSet = createSet('2027-01-03T10:00:00Z', { loadKg: 40 });
    const unrelatedSets = [
        set,
        createSet('2027-01-04T10:00:00Z', { exercise: 'deadlift' }),
        createSet('2027-02-02T10:00:00Z'),
    ];

    it('prefers the latest earlier set at the same load', () => {
        const candidates = [
            createSet('2027-01-01T10:00:00Z'),
            sameLoadSet,
            previousSet,
            ...unrelatedSets,
        ];
        expect(findReferenceSet(set, candidates)).toBe(sameLoadSet);
    });

    it('falls back to the previous set of the exercise', () => {
        expect(findReferenceSet(set, [previousSet, ...unrelatedSets])).toBe(previousSet);
        expect(findReferenceSet(set, unrelatedSets)).toBeNull();
    });

    it.each(['isWarmup', 'hasSensorFault', 'isExcludedFromTrends'])(
        'skips a set with %s for a work set',
        (field) => {
            expect(findReferenceSet(set, [{ ...sameLoadSet, [field]: true }, previousSet])).toBe(
                previousSet,
            );
        },
    );

    it('orders sets of one instant by index', () => {
        const firstSet = { ...set, id: 'first', index: 1 };
        expect(findReferenceSet(set, [set, firstSet])).toBe(firstSet);
        expect(findReferenceSet(firstSet, [set, firstSet])).toBeNull();
    });
});

describe('getUsualRange', () => {
    const createHistory = (leftShares: number[]) =>
        leftShares.map((leftShare, index) =>
            createSet(`2027-01-01T10:${10 + index}:00Z`, { leftShare }),
        );

    it('needs 5 earlier work sets', () => {
        const [first, ...others] = createHistory([0.4, 0.45, 0.5, 0.55, 0.6]);
        expect(
            getUsualRange(set, [{ ...first, isWarmup: true }, ...others, set], 'leftShare'),
        ).toBeNull();
        expect(
            getUsualRange(set, [{ ...first, hasSensorFault: true }, ...others], 'leftShare'),
        ).toBeNull();
        expect(getUsualRange(set, [first, ...others, set], 'leftShare')).toEqual({
            min: expect.closeTo(0.42, 9),
            max: expect.closeTo(0.58, 9),
            setCount: 5,
        });
    });

    it('uses the latest 20', () => {
        const history = createHistory([...Array(10).fill(0.9), ...Array(20).fill(0.5)]);
        expect(getUsualRange(set, history, 'leftShare')).toEqual({
            min: 0.5,
            max: 0.5,
            setCount: 20,
        });
    });
});
