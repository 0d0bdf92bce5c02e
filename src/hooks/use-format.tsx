import { createFormatters, type Formatters } from '@solemap/core';
import { useCalendars, useLocales } from 'expo-localization';
import { createContext, type FC, type PropsWithChildren, use, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnit } from '@/queries/unit';

import { useTimeZone, useToday } from './use-today';

const FormatContext = createContext<Formatters | null>(null);

export const FormatProvider: FC<PropsWithChildren> = ({ children }) => {
    const {
        t,
        i18n: { language },
    } = useTranslation();
    const unit = useUnit();
    const today = useToday();
    const timeZone = useTimeZone();
    const [{ uses24hourClock }] = useCalendars();
    // The phone's region applies if its language is the app's: en-GB writes "7 January".
    const locale =
        useLocales().find(({ languageCode }) => languageCode === language)?.languageTag ?? language;

    // React Compiler does not cache this call, and a new value would render every consumer again.
    const formatters = useMemo(
        () => createFormatters({ t, locale, unit, today, timeZone, uses24hourClock }),
        [t, locale, unit, today, timeZone, uses24hourClock],
    );
    return <FormatContext value={formatters}>{children}</FormatContext>;
};

/** Formatters for the user's language, region and unit. */
export const useFormat = (): Formatters => {
    const formatters = use(FormatContext);
    if (!formatters) throw new Error('useFormat was called outside FormatProvider');
    return formatters;
};
