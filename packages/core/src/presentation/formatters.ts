import { type DayKey, getSystemTimeZone } from '../calendar';
import type { Unit } from '../contract';
import { createDateFormatters, type DateFormatters } from './date-formatters';
import type { Translate } from './messages';
import { createNumberFormatters, type NumberFormatters } from './number-formatters';
import { createSetFormatters, type SetFormatters } from './set-formatters';

interface FormatSettings {
    t: Translate;
    /** A BCP 47 tag. */
    locale: string;
    unit: Unit;
    today: DayKey;
    /** The IANA zone for a time without an offset of its own. The default is the system's. */
    timeZone?: string;
    /** `null` leaves the choice to `locale`. */
    uses24hourClock: boolean | null;
}

export type Formatters = NumberFormatters &
    DateFormatters &
    SetFormatters & { locale: string; unit: Unit; timeZone: string };

export const createFormatters = ({
    t,
    locale,
    unit,
    today,
    timeZone = getSystemTimeZone(),
    uses24hourClock,
}: FormatSettings): Formatters => {
    const numberFormatters = createNumberFormatters(t, locale, unit);
    return {
        locale,
        unit,
        timeZone,
        ...numberFormatters,
        ...createDateFormatters(t, locale, today, timeZone, uses24hourClock),
        ...createSetFormatters(t, numberFormatters),
    };
};
