import { pipeline, type Readable } from 'node:stream';

import type { ExportOptions } from '@solemap/core';
import { type Options, stringify } from 'csv-stringify';

import { type Cell, type Columns, selectColumns } from './csv-columns';
import type { ExportedSet } from './history';

const FORMULA_SIGN = '[-=+@－＝＋＠]';
/** Such as `-5 kg`: up to the end of its cell, nothing could call or reference anything. */
const SIGNED_QUANTITY = String.raw`[-+]\d[\p{L}\d .]*(?:[;\t\r\n]|$)`;
/** A spreadsheet that trims spaces finds a formula behind them. */
const PADDED_FORMULA = String.raw`(?:"|[^\S\t\r\n])+(?!${SIGNED_QUANTITY})${FORMULA_SIGN}`;

/**
 * A spreadsheet that is set to another delimiter than the file's ignores the quotes around a cell,
 * and starts a new one after each of `otherDelimiters` and each line break. `escape_formulas`
 * covers only a cell's first character.
 */
const createFormulaEscaper = (otherDelimiters: string): ((text: string) => string) => {
    const pattern = new RegExp(
        `^(?=${PADDED_FORMULA})|[${otherDelimiters}\r\n](?="*${FORMULA_SIGN}|${PADDED_FORMULA})`,
        'gu',
    );
    return (text) => text.replace(pattern, "$&'");
};

const escapeForCommaDelimiter = createFormulaEscaper(';\t');
const escapeForSemicolonDelimiter = createFormulaEscaper(',;\t');

const DIALECTS: Record<NonNullable<ExportOptions['decimalSeparator']>, Options> = {
    '.': { delimiter: ',', cast: { boolean: String, string: escapeForCommaDelimiter } },
    ',': {
        delimiter: ';',
        cast: {
            boolean: String,
            number: (value) => String(value).replace('.', ','),
            string: (text) => ({
                value: escapeForSemicolonDelimiter(text),
                quoted: text.includes(','),
            }),
        },
    },
};

async function* iterateRows(
    sets: AsyncIterable<ExportedSet>,
    columns: Columns,
): AsyncGenerator<Cell[]> {
    yield Object.keys(columns);
    const cellGetters = Object.values(columns);
    for await (const set of sets) yield cellGetters.map((getCell) => getCell(set));
}

export const createCsvStream = (
    sets: AsyncIterable<ExportedSet>,
    options: ExportOptions,
): Readable =>
    pipeline(
        iterateRows(sets, selectColumns(options)),
        stringify({
            ...DIALECTS[options.decimalSeparator ?? '.'],
            // Excel reads UTF-8 only after a byte order mark.
            bom: true,
            record_delimiter: 'windows',
            // Some readers split on a bare line break, `;` or a tab as well as on the comma.
            quoted_match: /[\r\n;\t]/,
            escape_formulas: true,
        }),
        // An error destroys the returned stream, whose consumer reports it.
        () => {},
    );
