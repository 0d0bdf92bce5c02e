import * as z from 'zod';

// An offset's sign may be a space, to which a query string decodes an unescaped `+`.
const INSTANT_PATTERN = /^([\d-]{10})[T ](\d\d:\d\d)(:[\d.,]+)?(?:Z|([-+ ]\d\d)(?::?(\d\d))?)$/i;
const INSTANT_ERROR =
    'Must be an ISO 8601 instant with an offset, such as 2026-03-02T10:00:00+01:00';

/** Normalizes the separators, and adds the seconds and offset minutes that a client may omit. */
const toRfc3339 = (text: string): string =>
    text.replace(
        INSTANT_PATTERN,
        (_match, date, time, seconds = ':00', offsetHours = '+00', offsetMinutes = '00') =>
            `${date}T${time}${seconds.replace(',', '.')}` +
            `${offsetHours.replace(' ', '+')}:${offsetMinutes}`,
    );

/** An instant from a client. The output is in the format that `new Date` is specified to read. */
export const instantInputSchema = z
    .string()
    .overwrite(toRfc3339)
    .check(z.iso.datetime({ offset: true, error: INSTANT_ERROR }));
