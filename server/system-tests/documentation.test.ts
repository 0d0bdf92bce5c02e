import { describe, expect, it } from 'vitest';

import { setUpDeployment } from '../testing/deployment';
import { createShell, readCodeBlocks } from '../testing/documentation';

/** Parses JSON, masking what differs on each run: ids, instants and nonces. */
const parseMaskedJson = (json) =>
    JSON.parse(json.replace(/[\da-f-]{36}|[\d-]{10}T[\d:.]{12}Z|\b[\dA-Z]{10}\b/g, '*'));

describe('the commands in the manual', () => {
    const { startService } = setUpDeployment();

    it('connect a kiosk with curl, and print what the page shows', async () => {
        const { instance, user, kiosk } = await startService();
        await user.patch('/me', { displayName: 'Lifter' });
        const blocks = await readCodeBlocks('kiosk-protocol.md');
        const runScript = await createShell();
        const variables = { SOLEMAP_URL: instance.url, KIOSK_KEY: kiosk.key };

        for (const [index, { language, code }] of blocks.entries()) {
            if (language !== 'sh') continue;
            const output = await runScript(code, variables);
            if (blocks[index + 1]?.language !== 'json') {
                expect(output, code).toBe('');
                continue;
            }
            expect(parseMaskedJson(output), code).toEqual(parseMaskedJson(blocks[index + 1].code));

            const { nonce, pairing, serverTime } = JSON.parse(output);
            if (nonce) await user.post('/pairings', { nonce, mode: 'squat', loadKg: 60 });
            if (pairing) {
                Object.assign(variables, { PAIRING_ID: pairing.id, SERVER_TIME: serverTime });
            }
        }

        expect(await user.pollWorkout()).toMatchObject({
            pairing: { endReason: 'kiosk' },
            sessions: [{ sets: [{ loadKg: 60, reps: 1, recordedAt: variables.SERVER_TIME }] }],
        });
    });
});
