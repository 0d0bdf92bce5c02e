import { expect, test } from 'vitest';

import { createDateFormatters } from './date-formatters';
import { createTranslator } from './translator';

const createFormatters = (locale: string, uses24hourClock: boolean | null = null) =>
    createDateFormatters(
        createTranslator('en'),
        locale,
        '2027-01-07',
        'Asia/Seoul',
        uses24hourClock,
    );

test.each([
    ['en-GB', '2027-01-04', '2027-01-10', '4 – 10 January'],
    ['en-US', '2027-01-04', '2027-01-10', 'January 4 – 10'],
    ['de-DE', '2027-01-04', '2027-01-10', '4. – 10. Januar'],
    ['es-ES', '2027-01-04', '2027-01-10', '4 – 10 de enero'],
    ['ko-KR', '2027-01-04', '2027-01-10', '1월 4일 – 10일'],
    ['en-US', '2026-12-21', '2026-12-27', 'Dec 21 – 27, 2026'],
    ['en-US', '2026-11-30', '2026-12-06', 'Nov 30 – Dec 6, 2026'],
    ['ko-KR', '2026-11-30', '2026-12-06', '2026년 11월 30일 – 12월 6일'],
    ['en-GB', '2026-12-28', '2027-01-03', '28 Dec 2026 – 3 Jan'],
    ['en-GB', '2027-01-01', '2027-02-01', '1 Jan – 1 Feb'],
    ['en-GB', '2027-01-04', '2027-01-04', '4 January'],
])('%s writes the span from %s to %s as "%s"', (locale, firstDay, lastDay, expected) => {
    expect(createFormatters(locale).formatDaySpan({ firstDay, lastDay })).toBe(expected);
});

test("follows the phone's 24-hour setting over the locale's", () => {
    const instant = { recordedAt: '2027-01-06T18:42:00+09:00', utcOffsetMinutes: null };

    expect(createFormatters('en-US', true).formatDayAndTime(instant)).toBe('Yesterday, 18:42');
    expect(createFormatters('en-GB', false).formatTime(instant)).toMatch(/^6:42\spm$/);
});

test('pads the hour on a 24-hour clock', () => {
    const instant = '2027-01-06T07:05:00+09:00';

    expect(createFormatters('es-ES', true).formatTime(instant)).toBe('07:05');
});

test('shows the day and the clock time of the place where a set was lifted', () => {
    const set = { recordedAt: '2027-01-06T21:30:00-05:00', utcOffsetMinutes: -300 };

    expect(createFormatters('en-GB').formatDayAndTime(set)).toBe('Yesterday, 21:30');
});

test("leaves last year out of an axis's tick", () => {
    const { formatDay } = createFormatters('en-US');

    expect(formatDay('2026-12-14', 'short')).toBe('Dec 14, 2026');
    expect(formatDay('2026-12-14', 'tick')).toBe('Dec 14');
});

test('capitalizes date headings, but not dates within a sentence', () => {
    const { formatDay } = createFormatters('es-ES');

    expect(formatDay('2027-01-07', 'monthYear')).toBe('Enero de 2027');
    expect(formatDay('2027-01-07', 'full')).toBe('Jueves, 7 de enero');
    expect(formatDay('2027-01-07', 'long')).toBe('7 de enero');
});
