import { parse } from 'csv-parse/sync';

/** A comma comes after the delimiters that decimal commas can stand between. */
export const DELIMITERS = [';', '\t', ',', ' '] as const;
export type Delimiter = (typeof DELIMITERS)[number];

const QUOTED_NUMBER = /"(-?\d+)(?:[.,](\d+))?"/g;

const hasUnpairedQuote = (field: string): boolean => field.split('"').length % 2 === 0;

/**
 * Each line is split by itself, so that a quote in a cut-off line cannot absorb the next lines.
 * csv-parse is five times slower when called per line, so it gets only quoted text that holds the
 * delimiter.
 */
export const splitFields = (line: string, delimiter: Delimiter): string[] => {
    let text = delimiter === ' ' ? line.trim().replace(/\s+/g, ' ') : line;
    if (text.includes('"')) text = text.replace(QUOTED_NUMBER, '$1.$2');
    const fields = text.split(delimiter);
    if (!text.includes('"') || !fields.some(hasUnpairedQuote)) return fields;
    try {
        return parse(text, { delimiter, bom: true, relax_quotes: true })[0];
    } catch {
        return fields;
    }
};

/** Accepts quotes, a decimal comma and a minus sign. Returns NaN unless `field` is a finite number. */
export const parseNumber = (field: string | undefined): number => {
    if (field === undefined) return NaN;
    const value = Number(field);
    if (Number.isNaN(value)) {
        return Number(
            field
                .replace(/"(\s*[^"\s]+\s*)"/, '$1')
                .replace(/,(?=\d)/, '.')
                .replace('−', '-'),
        );
    }
    return Number.isFinite(value) && (value !== 0 || field.trim() !== '') ? value : NaN;
};

export const countNumbers = (values: number[]): number => values.filter(Number.isFinite).length;

/** Parses a line of unknown layout with the delimiter that yields the most numbers. */
export const parseAllColumns = (line: string): number[] =>
    DELIMITERS.map((delimiter) => splitFields(line, delimiter).map(parseNumber)).reduce(
        (best, values) => (countNumbers(values) > countNumbers(best) ? values : best),
    );
