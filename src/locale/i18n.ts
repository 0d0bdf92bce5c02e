import { DEFAULT_LANGUAGE, type Language } from '@solemap/core';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as de from './resources/de';
import * as en from './resources/en';
import * as es from './resources/es';
import * as ko from './resources/ko';

const resources = { en, de, es, ko } satisfies Record<Language, object>;

declare module 'i18next' {
    interface CustomTypeOptions {
        defaultNS: 'common';
        resources: typeof en;
    }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
    resources,
    lng: DEFAULT_LANGUAGE,
    fallbackLng: DEFAULT_LANGUAGE,
    defaultNS: 'common',
    initAsync: false,
    // React Native renders text and never markup, so there is nothing to escape.
    interpolation: { escapeValue: false },
});
