import { createInterface } from 'node:readline';
import type { Readable, Writable } from 'node:stream';

import { input as promptInput } from '@inquirer/prompts';

const MAX_PIPED_ATTEMPT_COUNT = 3;

interface Question<Answer> {
    message: string;
    /** Replaces an empty answer. */
    defaultText?: string;
    /** Throws an error that says what to type instead. */
    parse: (text: string) => Answer;
}

export interface Prompter {
    askQuestion: <Answer>(question: Question<Answer>) => Promise<Answer>;
    printLine: (text: string) => void;
}

export const createTerminalPrompter = (input: Readable, output: Writable): Prompter => ({
    printLine: (text) => void output.write(`${text}\n`),
    askQuestion: async ({ message, defaultText, parse }) => {
        const validate = (text: string): string | true => {
            try {
                parse(text);
                return true;
            } catch (error) {
                return (error as Error).message;
            }
        };
        const text = await promptInput(
            { message, default: defaultText, validate, theme: { validationFailureMode: 'clear' } },
            { input, output },
        ).catch((cause: unknown) => {
            throw new Error('Canceled.', { cause });
        });
        return parse(text);
    },
});

/** Reads one answer a line. Inquirer would discard the lines that arrive before their question. */
export const createPipePrompter = (input: Readable, output: Writable): Prompter => {
    const lines = createInterface({ input, crlfDelay: Infinity })[Symbol.asyncIterator]();
    const printLine = (text: string): void => void output.write(`${text}\n`);
    return {
        printLine,
        askQuestion: async ({ message, defaultText = '', parse }) => {
            for (let attempt = 1; ; attempt++) {
                printLine(`? ${message}${defaultText && ` (${defaultText})`}`);
                const { done, value } = await lines.next();
                if (done) throw new Error(`The answers ended before: ${message}`);
                try {
                    return parse(value.trim() || defaultText);
                } catch (error) {
                    if (attempt === MAX_PIPED_ATTEMPT_COUNT) throw error;
                    printLine((error as Error).message);
                }
            }
        },
    };
};
