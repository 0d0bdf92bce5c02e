import { parse } from 'csv-parse/sync';

/** A comma comes after the delimiters that decimal commas can stand between. */
export const DELIMITERS = [';', '\t', ',', ' '] as const;
export type Delimiter = (typeof DELIMITERS)[number];

const [ZERO_CODE, POINT_CODE, COMMA_CODE, MINUS_CODE, QUOTE_CODE] = Buffer.from('0.,-"');
const MAX_EXACT_DIGIT_COUNT = 15;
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

/**
 * Parses a line of nothing but decimal numbers, quoted or not, and returns null for any other. It gives
 * the values of `splitFields` and `parseNumber` without a string per field, which dominates their time.
 */
export const scanPlainNumbers = (line: string, delimiter: Delimiter): number[] | null => {
    const delimiterCode = delimiter.charCodeAt(0);
    const values: number[] = [];
    for (let index = 0; index < line.length; index++) {
        const isQuoted = line.charCodeAt(index) === QUOTE_CODE;
        if (isQuoted) index++;
        const endCode = isQuoted ? QUOTE_CODE : delimiterCode;
        const isNegative = line.charCodeAt(index) === MINUS_CODE;
        if (isNegative) index++;
        let mantissa = 0;
        let digitCount = 0;
        let divisor = 0;
        for (; index < line.length; index++) {
            const code = line.charCodeAt(index);
            if (code >= ZERO_CODE && code <= ZERO_CODE + 9) {
                mantissa = mantissa * 10 + (code - ZERO_CODE);
                divisor *= 10;
                digitCount++;
            } else if (code === endCode) {
                break;
            } else if ((code === POINT_CODE || code === COMMA_CODE) && divisor === 0) {
                divisor = 1;
            } else {
                return null;
            }
        }
        if (digitCount === 0 || digitCount > MAX_EXACT_DIGIT_COUNT || divisor === 1) return null;
        if (isQuoted && ++index !== line.length && line.charCodeAt(index) !== delimiterCode) {
            return null;
        }
        values.push((isNegative ? -mantissa : mantissa) / (divisor || 1));
    }
    return values;
};

export const countNumbers = (values: number[]): number => values.filter(Number.isFinite).length;

/** Parses a line of unknown layout with the delimiter that yields the most numbers. */
export const parseAllColumns = (line: string): number[] =>
    DELIMITERS.map((delimiter) => splitFields(line, delimiter).map(parseNumber)).reduce(
        (best, values) => (countNumbers(values) > countNumbers(best) ? values : best),
    );
