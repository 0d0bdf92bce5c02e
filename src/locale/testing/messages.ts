import type { Language } from '@solemap/core';

import { SCREEN_MESSAGES } from '../../../kiosk/src/screen/messages';
import { i18n } from '../i18n';

const flattenEntries = (node: object, prefix: string): [string, string][] =>
    Object.entries(node).flatMap(([name, value]) =>
        typeof value === 'string'
            ? [[`${prefix}${name}`, value]]
            : flattenEntries(value, `${prefix}${name}.`),
    );

/** Every text of the app and the kiosk, by a full key such as `common:count.sets_one`. */
export const getMessages = (language: Language): Record<string, string> =>
    Object.fromEntries(
        Object.entries({
            ...i18n.getDataByLanguage(language),
            kiosk: SCREEN_MESSAGES[language],
        }).flatMap(([namespace, bundle]) => flattenEntries(bundle, `${namespace}:`)),
    );
