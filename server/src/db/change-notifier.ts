import { sql } from 'drizzle-orm';
import pg from 'pg';

import { type ChangeNotifier, createLocalChangeNotifier } from '../change-notifier';
import { createDatabase, type Database, type ErrorListener, getConnectionConfig } from './database';

const CHANNEL = 'solemap_changes';
const RECONNECT_DELAY_MS = 500;

interface PostgresChangeNotifier extends ChangeNotifier {
    close(): Promise<void>;
}

/** Reaches every instance through `NOTIFY`, and listens on one connection outside the pool. */
export const createPostgresChangeNotifier = (
    databaseUrl: string,
    db: Database,
    onError: ErrorListener,
): PostgresChangeNotifier => {
    const localNotifier = createLocalChangeNotifier();
    const notifyStatement = db
        .select({})
        .from(sql`pg_notify(${CHANNEL}, ${sql.placeholder('userId')})`)
        .prepare('publish_change');
    let client: pg.Client | undefined;
    let reconnectTimer: NodeJS.Timeout | undefined;
    let isClosed = false;

    const startListening = async (): Promise<void> => {
        const listener = new pg.Client(getConnectionConfig(databaseUrl));
        client = listener;
        listener.on('notification', ({ payload = '' }) => localNotifier.publishChange(payload));
        listener.on('error', onError);
        listener.once('end', () => {
            if (!isClosed) reconnectTimer = setTimeout(connectListener, RECONNECT_DELAY_MS);
        });
        try {
            await listener.connect();
            await createDatabase(listener).execute(sql`LISTEN ${sql.identifier(CHANNEL)}`);
            // Notifications sent while nothing listened are lost, so every poll reads again.
            localNotifier.publishToAll();
        } catch (error) {
            onError(error);
            await listener.end();
        }
    };

    let connectionAttempt = startListening();
    const connectListener = (): void => {
        connectionAttempt = startListening();
    };

    return {
        subscribeToChanges: localNotifier.subscribeToChanges,
        publishChange: (userId) => {
            notifyStatement.execute({ userId }).catch(onError);
        },
        close: async () => {
            isClosed = true;
            clearTimeout(reconnectTimer);
            await connectionAttempt;
            await client?.end();
        },
    };
};
