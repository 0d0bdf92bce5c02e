import { DEFAULT_LANGUAGE, type Language, LANGUAGES } from '@solemap/core';

const isLanguage = (tag: string): tag is Language => LANGUAGES.includes(tag as Language);

/** Returns the language that an `Accept-Language` header prefers. */
export const negotiateLanguage = (acceptLanguage = ''): Language =>
    acceptLanguage
        .toLowerCase()
        .split(',')
        .map((range) => ({
            tag: /[a-z]+/.exec(range)?.[0] ?? '',
            quality: Number(/;\s*q=([\d.]+)/.exec(range)?.[1] ?? 1),
        }))
        .filter(({ quality }) => quality > 0)
        .sort((first, second) => second.quality - first.quality)
        .map(({ tag }) => tag)
        .find(isLanguage) ?? DEFAULT_LANGUAGE;
