import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { LANGUAGES } from '@solemap/core';

import { getMessages } from './testing/messages';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

const englishMessages = getMessages('en');
const englishKeys = Object.keys(englishMessages);

const listMatches = (text: string, pattern: RegExp) =>
    [...text.matchAll(pattern)].map((match) => match[1]);

const listPlaceholders = (text: string) => listMatches(text, /{{(.*?)}}/g).sort();

describe.each(LANGUAGES)('%s', (language) => {
    const messages = getMessages(language);

    test('has exactly the English keys, with its own plural categories', () => {
        const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
        const expectedKeys = englishKeys.flatMap((key) =>
            pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
        );

        expect(Object.keys(messages).sort()).toEqual([...new Set(expectedKeys)].sort());
    });

    test('has the English placeholders in every text', () => {
        for (const [key, text] of Object.entries(messages)) {
            const englishText =
                englishMessages[key] ?? englishMessages[key.replace(PLURAL_SUFFIX, '_other')];

            expect({ [key]: listPlaceholders(text) }).toEqual({
                [key]: listPlaceholders(englishText ?? ''),
            });
        }
    });

    test('has no empty or padded text', () => {
        expect(
            Object.entries(messages).filter(([, text]) => !text || text !== text.trim()),
        ).toEqual([]);
    });
});

const readSourceFiles = (directory: string) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
        .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
        .map((path) => readFileSync(join(directory, path), 'utf8'));

const listDefaultNamespaces = (source: string) =>
    listMatches(
        source,
        /(?:useTranslation\(|: TFunction<?|: Translate|i18n\.t(?=\())(?:\[?'(\w+)')?/g,
    ).map((namespace = 'common') => namespace);

/**
 * A pattern for each literal of `source` that can be a key, qualified by `namespaces`. A
 * template's substitution matches any one key segment.
 */
const listKeyPatterns = (source: string, namespaces: string[]) =>
    listMatches(source, /['`](\w(?:[\w.:]|\${[^}]+})*)['`]/g)
        .map((literal) => literal.replace(/\${[^}]+}/g, '\\w+').replaceAll('.', '\\.'))
        .flatMap((pattern) =>
            pattern.includes(':') ? pattern : namespaces.map((name) => `${name}:${pattern}`),
        );

test('the app and the kiosk use every English key', () => {
    const sources = ['..', '../../packages/core/src/presentation'].flatMap((path) =>
        readSourceFiles(join(__dirname, path)),
    );
    const patterns = new Set([
        ...sources.flatMap((source) => listKeyPatterns(source, listDefaultNamespaces(source))),
        ...readSourceFiles(join(__dirname, '../../kiosk/src/screen/page')).flatMap((source) =>
            listKeyPatterns(source, ['kiosk', 'common']),
        ),
    ]);
    const usedKeyPattern = new RegExp(`^(${[...patterns].join('|')})$`);

    expect(
        englishKeys.filter((key) => !usedKeyPattern.test(key.replace(PLURAL_SUFFIX, ''))),
    ).toEqual([]);
});
