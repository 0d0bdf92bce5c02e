import { PassThrough, Readable } from 'node:stream';

import { describe, expect, it } from 'vitest';

import { parseMassKg } from './answers';
import { createPipePrompter } from './prompter';

const question = { message: 'Weight?', defaultText: '20 kg', parse: parseMassKg };

describe('createPipePrompter', () => {
    it('takes answers that arrive before their questions, and asks again after a bad one', async () => {
        const output = new PassThrough({ encoding: 'utf8' });
        const { askQuestion } = createPipePrompter(Readable.from('heavy\r\n12,5\r\n\r\n'), output);

        expect(await askQuestion(question)).toBe(12.5);
        expect(await askQuestion(question)).toBe(20);
        await expect(askQuestion(question)).rejects.toThrow('The answers ended before: Weight?');
        expect(output.read()).toMatch(/^\? Weight\? \(20 kg\)\nType a weight.*\n\? Weight/);
    });
});
