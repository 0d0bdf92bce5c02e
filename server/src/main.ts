import { hostname } from 'node:os';

import closeWithGrace from 'close-with-grace';

import { createApp } from './app';
import { createPostgresStorage } from './db/storage';
import { exitWithError } from './fatal-error';
import { createSmtpMailer } from './mailer';
import { parseSettings, serverSettingsSchema } from './settings';
import { SECOND_MS, systemClock } from './time';

const DRAIN_TIMEOUT_MS = 25 * SECOND_MS;
/** After a restart, every phone and kiosk reconnects at once. */
const CONNECTION_BACKLOG = 4096;

const startServer = async (): Promise<void> => {
    const settings = parseSettings(serverSettingsSchema, process.env);
    const { PUBLIC_URL: publicUrl, SMTP_URL: smtpUrl } = settings;
    const mailDomain = publicUrl ? new URL(publicUrl).hostname : hostname();
    const mailFrom = settings.MAIL_FROM ?? `Solemap <no-reply@${mailDomain}>`;
    const mailer = smtpUrl ? createSmtpMailer(smtpUrl, mailFrom) : null;

    const storage = await createPostgresStorage(settings.DATABASE_URL, (error): void =>
        app.log.warn({ err: error }, 'Database connection failed'),
    );
    const app = createApp(
        { ...storage, clock: systemClock, mailer },
        { publicUrl, trustProxy: settings.TRUST_PROXY, logLevel: settings.LOG_LEVEL },
    );

    closeWithGrace({ delay: DRAIN_TIMEOUT_MS, logger: app.log }, async ({ err, signal }) => {
        if (err) app.log.fatal({ err }, 'Uncaught error');
        app.log.info({ signal }, 'Draining requests');
        await app.close();
        await storage.close();
    });

    await app
        .listen({ host: settings.HOST, port: settings.PORT, backlog: CONNECTION_BACKLOG })
        .catch((cause: unknown) => {
            throw new Error('Cannot listen on HOST and PORT', { cause });
        });
};

await startServer().catch(exitWithError);
