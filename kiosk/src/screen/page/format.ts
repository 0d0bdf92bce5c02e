import {
    createNumberFormatters,
    createSetFormatters,
    createTranslator,
    DEFAULT_LANGUAGE,
    type Language,
    type NumberFormatters,
    type SetFormatters,
    type Translate,
    type Unit,
} from '@solemap/core';
import { createContext } from 'preact';
import { useContext } from 'preact/hooks';

import { SCREEN_MESSAGES } from '../messages';

export type Format = NumberFormatters & SetFormatters & { t: Translate<typeof SCREEN_MESSAGES.en> };

export const createFormat = (language: Language, unit: Unit): Format => {
    const t = createTranslator<typeof SCREEN_MESSAGES.en>(language, SCREEN_MESSAGES[language]);
    const numberFormatters = createNumberFormatters(t, language, unit);
    return { t, ...numberFormatters, ...createSetFormatters(t, numberFormatters) };
};

export const FormatContext = createContext(createFormat(DEFAULT_LANGUAGE, 'kg'));

export const useFormat = (): Format => useContext(FormatContext);
