import type { Language } from '@solemap/core';

import { i18n } from '../i18n';

const flattenEntries = (node: object, prefix: string): [string, string][] =>
    Object.entries(node).flatMap(([name, value]) =>
        typeof value === 'string'
            ? [[`${prefix}${name}`, value]]
            : flattenEntries(value, `${prefix}${name}.`),
    );

/** Every registered text of `language`, by a full key such as `common:count.sets_one`. */
export const getMessages = (language: Language): Record<string, string> =>
    Object.fromEntries(
        Object.entries(i18n.getDataByLanguage(language)!).flatMap(([namespace, bundle]) =>
            flattenEntries(bundle, `${namespace}:`),
        ),
    );
