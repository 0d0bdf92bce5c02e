import { once } from 'node:events';
import { request } from 'node:http';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { getResetCode, startMailbox } from '../../dev/mailbox/mailbox';
import { createUpload, getOutcome } from '../testing';
import { setUpDeployment } from '../testing/deployment';

describe('the built server', () => {
    const { createEnvironment, runToExit, startService } = setUpDeployment();

    it('names each invalid variable and exits', async () => {
        const { exitCode, stderr } = await runToExit(['dist/main.js'], { PORT: 'http' });
        expect(exitCode).toBe(1);
        expect(stderr).toMatch(/^DATABASE_URL must be .*\nPORT must be .*\n$/);
    });

    it('names DATABASE_URL when the database does not exist', async () => {
        const url = new URL((await createEnvironment()).DATABASE_URL);
        url.pathname += '_missing';
        const { exitCode, stderr } = await runToExit(['dist/main.js'], { DATABASE_URL: url.href });
        expect(exitCode).toBe(1);
        expect(stderr).toMatch(/^Cannot open the database at DATABASE_URL: .*_missing/);
    });

    it('sends a reset code through SMTP_URL', async () => {
        const mailbox = await startMailbox();
        onTestFinished(mailbox.close);
        const { user } = await startService({ SMTP_URL: mailbox.smtpUrl });
        const { email, password } = user;

        await user.post('/auth/password-resets', { email });

        const resetCode = getResetCode(await mailbox.takeMail(email));
        expect(
            await getOutcome(
                user.post('/auth/password-resets/confirm', { email, resetCode, password }),
            ),
        ).toBe('204');
    });

    it('completes an upload in flight at SIGTERM, then exits with 0', async () => {
        const { instance, user, kiosk } = await startService();
        const pairing = await user.scanKiosk(kiosk);
        const upload = request(`${instance.url}/kiosk/sets`, {
            method: 'POST',
            headers: { authorization: `Bearer ${kiosk.key}`, expect: '100-continue' },
        });
        await once(upload, 'continue');

        const exitCode = instance.stop('SIGTERM');
        await vi.waitUntil(
            () => instance.logEntries.some(({ msg }) => msg === 'Draining requests'),
            20_000,
        );
        upload.end(JSON.stringify(createUpload(pairing.id)));

        const [response] = await once(upload, 'response');
        expect(response.statusCode).toBe(201);
        expect(await exitCode).toBe(0);
    });
});
