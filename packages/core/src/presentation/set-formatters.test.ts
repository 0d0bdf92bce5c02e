import { expect, test } from 'vitest';

import { getWorkSetNumber, type RepChange, type RepMetric } from '../insights';
import { createZones } from '../testing/frames';
import { createSet } from '../testing/records';
import { getBalanceBarFill } from './balance-bar';
import { createNumberFormatters } from './number-formatters';
import { createSetFormatters } from './set-formatters';
import { createTranslator } from './translator';

const t = createTranslator('en');
const formatters = createSetFormatters(t, createNumberFormatters(t, 'en-US', 'kg'));
const evenSet = createSet('2027-01-04T10:00:00Z');

const createChange = (metric: RepMetric, first: number, last: number): RepChange => ({
    metric,
    direction: last > first ? 'increase' : 'decrease',
    first: { repIndex: 1, value: first },
    last: { repIndex: 5, value: last },
    repCount: 5,
});

const slowing = createChange('durationMs', 1500, 2400);
const edgeShares = createZones(0.2, 0.4, 0, 0.4);

test.each<[Partial<Parameters<typeof formatters.formatSetHeadline>[0]>, string]>([
    [{}, 'Close to even on both feet'],
    [{ leftShare: null }, 'No load was recorded'],
    [{ leftShare: 0.3, flags: ['asymmetry'], hasSensorFault: true }, 'A sensor was not working'],
    [{ leftShare: 0.3, flags: ['forefootDominant', 'asymmetry'] }, 'More load on the right foot'],
    [{ leftShare: 0.55, flags: ['forefootDominant', 'asymmetry'] }, 'More load on the forefoot'],
    [{ leftShare: 0.55, flags: ['asymmetry'] }, 'More load on the left foot'],
    [
        { repChanges: [slowing, createChange('leftShare', 0.46, 0.56)], flags: ['heelDominant'] },
        'More on the left with each rep',
    ],
    [{ repChanges: [createChange('leftShare', 0.43, 0.48)] }, 'Less on the right with each rep'],
    [{ repChanges: [slowing] }, 'Slower with each rep'],
    [{ rightMeanShares: edgeShares }, 'Right foot: more load on the outer edge'],
    [{ rightMeanShares: edgeShares, zoneSource: 'estimated' }, 'Close to even on both feet'],
])('ranks the findings of %j as "%s"', (overrides, expectedHeadline) => {
    expect(formatters.formatSetHeadline({ ...evenSet, ...overrides })).toBe(expectedHeadline);
});

test.each([
    [0.55, 0.375, 0.125, 'Left 55', '45 Right'],
    [0.19, 0.5, 0.5, 'Left 19', '81 Right'],
    [1, 0, 0.5, 'Left 100', '0 Right'],
    [null, 0.5, 0, 'Left –', '– Right'],
])('fills and labels the balance bar for a left share of %s', (share, start, width, ...labels) => {
    expect(getBalanceBarFill(share)).toEqual({
        start: expect.closeTo(start, 9),
        width: expect.closeTo(width, 9),
    });
    expect([
        formatters.formatBalanceLabel('left', share),
        formatters.formatBalanceLabel('right', share),
    ]).toEqual(labels.map((label) => label.replace(' ', '\u00a0')));
});

test('describes a drift by the foot that ends heavier', () => {
    expect(formatters.formatRepChange(createChange('leftShare', 0.5, 0.44))).toBe(
        'Right share rose from 50% to 56% over 5 reps',
    );
});

test('lists warm-ups as W and counts work sets from 1', () => {
    const sets = [true, true, false, true, false].map((isWarmup, index) => ({ index, isWarmup }));
    const labels = sets.map((set) => formatters.formatShortSetNumber(getWorkSetNumber(set, sets)));
    expect(labels).toEqual(['W', 'W', '1', 'W', '2']);
});
