import { getRestStartMs } from './rest-time';

const recordedAt = '2027-01-07T18:00:00.000Z';
const startMs = Date.parse(recordedAt);

test.each([
    ['the last rep of a set that arrived late', 20_000, 300_000, 20_000],
    ['the arrival of a set stamped at its upload', 20_000, 100, 100],
    ['the arrival while the duration is unknown', undefined, 22_000, 22_000],
])('counts the rest from %s', (_, durationMs, arrivalOffsetMs, expectedOffsetMs) => {
    const arrivalMs = startMs + arrivalOffsetMs;
    expect(getRestStartMs({ recordedAt, durationMs, arrivalMs })).toBe(startMs + expectedOffsetMs);
});
