import { createInstance } from 'i18next';

import type { Language } from '../contract';
import { SHARED_MESSAGES, type Translate } from './messages';

/** For a page in one fixed language. The caller's renderer escapes the returned texts. */
export const createTranslator = <OwnMessages = unknown>(
    language: Language,
    ownMessages: object = {},
): Translate<OwnMessages> => {
    const i18n = createInstance();
    void i18n.init({
        lng: language,
        resources: {
            [language]: { translation: { ...SHARED_MESSAGES[language], ...ownMessages } },
        },
        initAsync: false,
        interpolation: { escapeValue: false },
    });
    return i18n.t as Translate<OwnMessages>;
};
