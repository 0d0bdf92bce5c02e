import {
    countNumbers,
    type Delimiter,
    DELIMITERS,
    parseAllColumns,
    parseNumber,
    scanPlainNumbers,
    splitFields,
} from './fields';

const MAX_EXCERPT_LENGTH = 100;

/** Returns a function that reads `columns` from a line, or null if one of them holds no number. */
export const createLineParser = (columns: number[]): ((line: string) => number[] | null) => {
    let lastDelimiter: Delimiter = DELIMITERS[0];

    const readColumns = (line: string, delimiter: Delimiter): number[] | null => {
        const numbers = scanPlainNumbers(line, delimiter);
        const fields = numbers ? [] : splitFields(line, delimiter);
        const values: number[] = [];
        for (const column of columns) {
            const value = numbers ? numbers[column] : parseNumber(fields[column]);
            if (!Number.isFinite(value)) return null;
            values.push(value);
        }
        lastDelimiter = delimiter;
        return values;
    };

    return (line) => {
        let values = readColumns(line, lastDelimiter);
        for (let index = 0; !values && index < DELIMITERS.length; index++) {
            values = readColumns(line, DELIMITERS[index]);
        }
        return values;
    };
};

/** Says why `line` has no number in each of `columns`. */
export const describeSkippedLine = (line: string, columns: number[]): string => {
    if (/[\0\ufffd]/.test(line)) {
        return 'the input is not plain text. Check the baud rate of a port, or save a file as UTF-8';
    }
    const excerpt = JSON.stringify(line.slice(0, MAX_EXCERPT_LENGTH));
    const values = parseAllColumns(line);
    if (countNumbers(values) === 0) {
        return `the line ${excerpt} has no numbers separated by commas, semicolons, tabs or spaces`;
    }
    const lastColumn = Math.max(...columns);
    if (lastColumn >= values.length) {
        return `the line ${excerpt} has ${values.length} columns, but ${lastColumn + 1} are needed`;
    }
    const column = columns.find((index) => !Number.isFinite(values[index]));
    return `column ${column} (counted from 0) of the line ${excerpt} is not a number`;
};
