import { createFormatters } from '@solemap/core';

import { i18n } from '@/locale/i18n';

import { analyzeFrames, createFrames, createReps } from '../../../packages/core/src/testing/frames';
import { createSet } from '../../../packages/core/src/testing/records';
import { listNumberRows } from './number-rows';

const analyzeRep = (descentMs, cogY) =>
    analyzeFrames({
        frames: createFrames([{}, { t: descentMs, cogY }, { t: 2000 }]),
        repBoundaries: createReps([0, descentMs, 2000]),
    });

test('shows each number as Set detail does, and subtracts the displayed values', () => {
    const format = createFormatters({
        t: i18n.t,
        locale: 'en-US',
        unit: 'kg',
        today: '2027-01-07',
        timeZone: 'UTC',
        uses24hourClock: true,
    });
    const set = createSet('2027-01-04T10:00:00Z');
    const rows = listNumberRows(
        i18n.getFixedT('en', ['compare', 'common']),
        format,
        { earlier: set, later: set },
        { earlier: analyzeRep(1050, 0.975), later: analyzeRep(860, 0.5) },
    );

    expect(format.formatNumber(0.975, 2)).toBe('0.97');
    expect(rows).toEqual(
        expect.arrayContaining([
            { label: 'Front/back range', earlier: '0.97', later: '0.50', change: '−0.47' },
            {
                label: 'Descent time',
                earlier: '1.05\u00a0s',
                later: '0.86\u00a0s',
                change: '−0.19\u00a0s',
            },
        ]),
    );
});
