import * as z from 'zod';

const INSTANT_PATTERN = /^([\d-]{10}T\d\d:\d\d)(:[\d.]+)?(?:Z|([+-]\d\d)(?::?(\d\d))?)$/;
const INSTANT_ERROR =
    'Must be an ISO 8601 instant with an offset, such as 2026-03-02T10:00:00+01:00; ' +
    'in a URL, write + as %2B';

/** Adds the seconds and the offset's colon and minutes, which ISO 8601 lets a client omit. */
const toRfc3339 = (text: string): string =>
    text.replace(
        INSTANT_PATTERN,
        (_match, dateTime, seconds = ':00', offsetHours = '+00', offsetMinutes = '00') =>
            `${dateTime}${seconds}${offsetHours}:${offsetMinutes}`,
    );

/** An instant from a client. The output is in the format that `new Date` is specified to read. */
export const instantInputSchema = z
    .string()
    .overwrite(toRfc3339)
    .check(z.iso.datetime({ offset: true, error: INSTANT_ERROR }));
