import { hostname } from 'node:os';

import { parseSettings } from '@solemap/core';
import closeWithGrace from 'close-with-grace';

import { createApp } from './app';
import { migrateDatabase } from './db/migrate';
import { connectPostgresStorage } from './db/storage';
import { exitWithError } from './fatal-error';
import { createSmtpMailer } from './mailer';
import { createMetricsServer } from './metrics';
import { createKioskService } from './modules/kiosks/service';
import { DRAIN_TIMEOUT_MS } from './plugins/drain';
import { serverSettingsSchema } from './settings';
import { SECOND_MS, systemClock } from './time';

/** Below the 30 s after which Kubernetes and ECS send SIGKILL by default. */
const EXIT_TIMEOUT_MS = DRAIN_TIMEOUT_MS + 4 * SECOND_MS;
/** After a restart, every phone and kiosk reconnects at once. */
const CONNECTION_BACKLOG = 4096;

const startServer = async (): Promise<void> => {
    const settings = parseSettings(serverSettingsSchema, process.env);
    const { PUBLIC_URL: publicUrl, SMTP_URL: smtpUrl } = settings;
    const mailDomain = publicUrl ? new URL(publicUrl).hostname : hostname();
    const mailFrom = settings.MAIL_FROM ?? `Solemap <no-reply@${mailDomain}>`;
    const mailer = smtpUrl ? createSmtpMailer(smtpUrl, mailFrom) : null;

    const storage = connectPostgresStorage(settings.DATABASE_URL, (error): void =>
        app.log.warn({ err: error }, 'Database connection failed'),
    );
    const dependencies = { ...storage, clock: systemClock, mailer };
    const app = createApp(dependencies, {
        publicUrl,
        trustProxy: settings.TRUST_PROXY,
        logLevel: settings.LOG_LEVEL,
    });
    await migrateDatabase(settings.DATABASE_URL, (message) => app.log.warn(message));

    closeWithGrace({ delay: EXIT_TIMEOUT_MS, logger: app.log }, async ({ err, signal }) => {
        if (err) app.log.fatal({ err }, 'Uncaught error');
        app.log.info({ signal }, 'Draining requests');
        await app.close();
        await storage.close();
    });

    if (settings.METRICS_PORT !== undefined) {
        await createMetricsServer(app, createKioskService(dependencies))
            .listen({ host: settings.METRICS_HOST, port: settings.METRICS_PORT })
            .then((origin) => app.log.info(`Serving metrics at ${origin}/metrics`))
            .catch((cause: unknown) => {
                throw new Error('Cannot listen on METRICS_HOST and METRICS_PORT', { cause });
            });
    }
    await app
        .listen({ host: settings.HOST, port: settings.PORT, backlog: CONNECTION_BACKLOG })
        .catch((cause: unknown) => {
            throw new Error('Cannot listen on HOST and PORT', { cause });
        });
};

await startServer().catch(exitWithError);
