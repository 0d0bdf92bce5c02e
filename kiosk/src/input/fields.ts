import { parse } from 'csv-parse/sync';

/** A comma comes after the delimiters that decimal commas can stand between. */
export const DELIMITERS = [';', '\t', ',', ' '] as const;
export type Delimiter = (typeof DELIMITERS)[number];

/** Each line is split by itself, so that a quote in a cut-off line cannot absorb the next lines. */
export const splitFields = (line: string, delimiter: Delimiter): string[] => {
    const text = delimiter === ' ' ? line.trim().replace(/\s+/g, ' ') : line;
    if (!text.includes('"')) return text.split(delimiter);
    try {
        return parse(text, { delimiter, bom: true, relax_quotes: true })[0];
    } catch {
        return text.split(delimiter);
    }
};

/** Accepts a decimal comma. Returns NaN unless `field` is a finite number. */
export const parseNumber = (field: string | undefined): number => {
    if (field === undefined) return NaN;
    const value = Number(field);
    if (Number.isNaN(value)) return Number(field.replace(/,(?=\d)/, '.'));
    return Number.isFinite(value) && (value !== 0 || field.trim() !== '') ? value : NaN;
};

export const countNumbers = (values: number[]): number => values.filter(Number.isFinite).length;

/** Parses a line of unknown layout with the delimiter that yields the most numbers. */
export const parseAllColumns = (line: string): number[] =>
    DELIMITERS.map((delimiter) => splitFields(line, delimiter).map(parseNumber)).reduce(
        (best, values) => (countNumbers(values) > countNumbers(best) ? values : best),
    );
