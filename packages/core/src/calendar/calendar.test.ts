import 'dayjs/locale/ko';

import dayjs from 'dayjs';
import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { PROPERTY_OPTIONS } from '../testing/frames';
import { isDayKey, listPeriodDays, shiftDay } from './days';
import { getCoveringRange, getCoveringSpan, getDayKey, getUtcOffsetMinutes } from './local-time';
import { getMonthGrid, getMonthSpan, getTrailingMonths, listMonthKeys } from './months';
import { getPeriod, getPreviousElapsedPeriod, shiftPeriod } from './periods';

afterEach(() => {
    vi.unstubAllEnvs();
    dayjs.locale('en');
});

describe('local days and months', () => {
    it.each([
        ['America/Los_Angeles', '2027-02-01T07:30:00Z', '2027-01-31'],
        ['Asia/Seoul', '2027-01-31T15:30:00Z', '2027-02-01'],
    ])('in %s puts %s on %s', (timeZone, recordedAt, dayKey) => {
        expect(getDayKey(recordedAt, timeZone)).toBe(dayKey);
        expect(getDayKey({ recordedAt, utcOffsetMinutes: null }, timeZone)).toBe(dayKey);
    });

    it.each([
        ['2027-01-01T02:00:00Z', -300],
        ['2026-12-31T23:00:00Z', 0],
    ])('keeps %s at offset %i on its own day in Seoul', (recordedAt, utcOffsetMinutes) => {
        expect(getDayKey({ recordedAt, utcOffsetMinutes }, 'Asia/Seoul')).toBe('2026-12-31');
    });

    it('covers a month with 26 hours more each way', () => {
        expect(getCoveringRange(getMonthSpan('2027-01'))).toEqual({
            from: '2026-12-30T22:00:00.000Z',
            to: '2027-02-02T02:00:00.000Z',
        });
        expect(getCoveringSpan('2026-12-30T22:00:00Z').lastDay).toBe('2027-01-01');
        expect(getCoveringSpan('2027-02-02T01:59:59Z').firstDay).toBe('2027-01-31');
    });

    it('changes the offset at the instant at which the clocks change', () => {
        const changeMs = Date.parse('2026-10-25T01:00:00Z');
        expect(getUtcOffsetMinutes(changeMs - 1, 'Europe/Berlin')).toBe(120);
        expect(getUtcOffsetMinutes(changeMs, 'Europe/Berlin')).toBe(60);
    });

    it('accepts only real dates as day keys', () => {
        expect(['2028-02-29', '2027-02-29', '2027-2-1', 'today'].map(isDayKey)).toEqual([
            true,
            false,
            false,
            false,
        ]);
        expect(listPeriodDays({ firstDay: 'NaN', lastDay: 'today' })).toEqual([]);
    });

    it('lists the months of a span across a new year', () => {
        const { firstDay, lastDay } = getTrailingMonths('2027-01-07', 3);
        expect(firstDay).toBe('2026-10-08');
        expect(listMonthKeys(firstDay, lastDay)).toEqual([
            '2026-10',
            '2026-11',
            '2026-12',
            '2027-01',
        ]);
    });

    it('lays a month out from Monday to Sunday', () => {
        expect(getMonthGrid('2027-01')[0]).toEqual([
            null,
            null,
            null,
            null,
            '2027-01-01',
            '2027-01-02',
            '2027-01-03',
        ]);
        expect(
            ['2027-02', '2027-01', '2027-05'].map((month) => getMonthGrid(month).length),
        ).toEqual([4, 5, 6]);
    });
});

describe('periods', () => {
    it.each(['en', 'ko'])('keeps a week across a new year whole in locale %s', (locale) => {
        dayjs.locale(locale);
        const expected = { kind: 'week', firstDay: '2026-12-28', lastDay: '2027-01-03' };
        expect(getPeriod('week', '2026-12-28')).toEqual(expected);
        expect(getPeriod('week', '2027-01-03')).toEqual(expected);
    });

    it.each([
        ['week', '2027-01-07', '2027-01-07', '2026-12-28', '2026-12-31'],
        ['week', '2027-01-07', '2027-02-01', '2026-12-28', '2027-01-03'],
        ['month', '2027-01-07', '2027-01-07', '2026-12-01', '2026-12-07'],
        ['month', '2027-03-30', '2027-03-30', '2027-02-01', '2027-02-28'],
        ['month', '2027-02-10', '2027-03-30', '2027-01-01', '2027-01-31'],
    ] as const)(
        'compares the %s of %s, seen on %s, with %s to %s',
        (kind, dayKey, today, firstDay, lastDay) => {
            expect(getPreviousElapsedPeriod(getPeriod(kind, dayKey), today)).toEqual({
                kind,
                firstDay,
                lastDay,
            });
        },
    );

    // Santiago's clocks skip midnight, and Lord Howe's change by 30 minutes.
    it.each(['Europe/Berlin', 'America/Santiago', 'Australia/Lord_Howe'])(
        'partitions time in %s',
        (timeZone) => {
            vi.stubEnv('TZ', timeZone);
            const dateArbitrary = fc.date({
                min: new Date('2024-01-01'),
                max: new Date('2030-01-01'),
                noInvalidDate: true,
            });
            fc.assert(
                fc.property(dateArbitrary, fc.constantFrom('week', 'month'), (date, kind) => {
                    expect(getUtcOffsetMinutes(date.getTime(), timeZone)).toBe(
                        -date.getTimezoneOffset(),
                    );
                    const dayKey = getDayKey(date.getTime(), timeZone);
                    expect(dayKey).toBe(dayjs(date).format('YYYY-MM-DD'));
                    const period = getPeriod(kind, dayKey);
                    expect(listPeriodDays(period)).toContain(dayKey);
                    expect(shiftPeriod(period, 1).firstDay).toBe(shiftDay(period.lastDay, 1));
                    expect(listPeriodDays(period)).toHaveLength(
                        kind === 'week' ? 7 : dayjs(date).daysInMonth(),
                    );
                }),
                PROPERTY_OPTIONS,
            );
        },
    );
});
