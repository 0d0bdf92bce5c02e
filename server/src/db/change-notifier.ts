import { sql } from 'drizzle-orm';
import pg from 'pg';

import { type ChangeNotifier, createLocalChangeNotifier } from '../change-notifier';
import { createDatabase, type Database, type ErrorListener, getConnectionConfig } from './database';
import { createBatchPublisher, unpackValues } from './value-batches';

const CHANGE_CHANNEL = 'solemap_changes';
const VALUE_CHANNEL = 'solemap_values';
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
        .from(sql`pg_notify(${CHANGE_CHANNEL}, ${sql.placeholder('ownerId')})`)
        .prepare('publish_change');
    let client: pg.Client | undefined;
    let listenerDb: Database | undefined;
    let reconnectTimer: NodeJS.Timeout | undefined;
    let isClosed = false;

    const startListening = async (): Promise<void> => {
        const listener = new pg.Client(getConnectionConfig(databaseUrl));
        client = listener;
        listener.on('notification', ({ channel, payload = '' }) => {
            if (channel === CHANGE_CHANNEL) localNotifier.publishChange(payload);
            else unpackValues(payload, localNotifier.publishValue);
        });
        listener.on('error', onError);
        listener.once('end', () => {
            listenerDb = undefined;
            if (!isClosed) reconnectTimer = setTimeout(connectListener, RECONNECT_DELAY_MS);
        });
        try {
            await listener.connect();
            const connectedDb = createDatabase(listener);
            for (const channel of [CHANGE_CHANNEL, VALUE_CHANNEL]) {
                await connectedDb.execute(sql`LISTEN ${sql.identifier(channel)}`);
            }
            listenerDb = connectedDb;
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
        publishChange: (ownerId) => {
            notifyStatement.execute({ ownerId }).catch(onError);
        },
        subscribeToValues: localNotifier.subscribeToValues,
        // On the listener's connection, values never make a request wait for the pool.
        publishValue: createBatchPublisher((payloads) =>
            listenerDb
                ?.execute(
                    sql`select pg_notify(${VALUE_CHANNEL}, unnest(${sql.param(payloads)}::text[]))`,
                )
                .catch(onError),
        ),
        close: async () => {
            isClosed = true;
            clearTimeout(reconnectTimer);
            await connectionAttempt;
            await client?.end();
        },
    };
};
