import type { TrainingSession } from '@solemap/core';
import { createHttpTransport } from '@solemap/kiosk/server/transport';
import { createApp } from '@solemap/server/app';
import { createPostgresStorage } from '@solemap/server/db/storage';
import { createKioskService } from '@solemap/server/modules/kiosks/service';
import { type Clock, systemClock } from '@solemap/server/time';

import { DEMO_LOGIN, seedDemoAccount } from '../demo/demo-account';
import { type SeedSession, seedSessions } from '../demo/seed-sessions';
import { createInMemoryStorage } from '../in-memory/storage';
import { DevKiosk } from '../kiosk/dev-kiosk';
import { listStreamNames } from '../kiosk/sensor-streams';
import { type Mailbox, startMailbox } from '../mailbox/mailbox';
import { listRecordingNames } from '../sets/recordings';
import { LOOPBACK_HOST } from './addresses';
import { devKioskRoutes } from './kiosk-routes';
import { devPageRoutes } from './page-routes';

const KIOSK_NAME = 'Rack 2';

interface DevServerOptions {
    /** Without it, the data is in memory. */
    databaseUrl?: string;
    host?: string;
    /** 0 picks a free port. */
    port: number;
    clock?: Clock;
    /** The address that the dev page shows in its phone frame. */
    appUrl?: string;
    hasDemoAccount?: boolean;
}

export interface DevServer {
    url: string;
    kioskKey: string;
    mailbox: Mailbox;
    seedSessions(email: string, sessions: SeedSession[]): Promise<TrainingSession[]>;
    close(): Promise<void>;
}

/** Starts the real routes and services with a kiosk, a mailbox and the `/dev` routes. */
export const startDevServer = async (options: DevServerOptions): Promise<DevServer> => {
    const {
        databaseUrl,
        host = LOOPBACK_HOST,
        port,
        clock = systemClock,
        hasDemoAccount,
    } = options;
    const settings = {
        appUrl: options.appUrl ?? null,
        kioskName: KIOSK_NAME,
        recordingNames: listRecordingNames(),
        streamNames: listStreamNames(),
        isPersistent: Boolean(databaseUrl),
        demoLogin: hasDemoAccount ? DEMO_LOGIN : null,
    };
    const storage = databaseUrl
        ? await createPostgresStorage(databaseUrl)
        : createInMemoryStorage();
    if (hasDemoAccount) await seedDemoAccount(storage, clock.now());
    const kiosks = createKioskService({ ...storage, clock });
    const { id: kioskId, key } = await kiosks.createKiosk({
        name: KIOSK_NAME,
        location: 'Simulator',
    });
    const mailbox = await startMailbox();

    const app = createApp({ ...storage, clock, mailer: mailbox.mailer });
    const kiosk = await DevKiosk.open(() => createHttpTransport(app.listeningOrigin, key), clock);
    app.register(devKioskRoutes, { prefix: '/dev/kiosk', kiosk });
    app.register(devPageRoutes, { prefix: '/dev', settings, kiosk, mailbox });
    // A browser's unused preconnection would otherwise hold the server open.
    app.addHook('preClose', async () => app.server.closeAllConnections());
    const url = await app.listen({ host, port });
    await kiosk.program.start();

    return {
        url,
        kioskKey: key,
        mailbox,
        seedSessions: (email, sessions) => seedSessions(storage, email, sessions),
        close: async () => {
            await kiosk.stop();
            // The next start has a new kiosk, so no phone may stay paired with this one.
            await kiosks.revokeKiosk(kioskId);
            await app.close();
            await Promise.all([mailbox.close(), storage.close()]);
        },
    };
};
