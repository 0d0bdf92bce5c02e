import DataLoader from 'dataloader';
import { type SQL, sql, type Subquery } from 'drizzle-orm';

import { type Database, prepareLazily } from './database';

const MAX_BATCH_SIZE = 500;

interface LookupDefinition<Row> {
    /** The name of the prepared statement. */
    name: string;
    keyType: 'text' | 'uuid';
    /** Must end in `limit(1)`, which makes PostgreSQL plan it as one index lookup per key. */
    selectRow(key: SQL.Aliased): { execute(): Promise<Row[]>; as(alias: 'row'): Subquery<'row'> };
}

/** Passes the keys of one event loop iteration to `runBatch`, which returns a value for each. */
export const createBatchLoader = <Key, Value>(
    runBatch: DataLoader.BatchLoadFn<Key, Value>,
): DataLoader<Key, Value> =>
    new DataLoader(runBatch, {
        cache: false,
        maxBatchSize: MAX_BATCH_SIZE,
        batchScheduleFn: (dispatch) => setImmediate(dispatch),
    });

/**
 * Merges the lookups of one event loop iteration into one query. Nothing is cached: a lookup's
 * query starts after the call, so it sees every earlier commit.
 */
export const createBatchLookup = <Row>(
    db: Database,
    { name, keyType, selectRow }: LookupDefinition<Row>,
): ((key: string) => Promise<Row | undefined>) => {
    const getLoader = prepareLazily(() => {
        // The inner select hides the key count, for which PostgreSQL would plan each batch anew.
        const batch = db
            .select({ key: sql<string>`key`.as('batch_key') })
            .from(sql`unnest((select ${sql.placeholder('keys')}::${sql.raw(keyType)}[])) as key`)
            .as('batch');
        const statement = db
            .select()
            .from(batch)
            .crossJoinLateral(selectRow(batch.key).as('row'))
            .prepare(name);

        return createBatchLoader(async (keys: readonly string[]) => {
            const matches = await statement.execute({ keys });
            const rows = new Map(matches.map((match) => [match.batch.key, match.row as Row]));
            return keys.map((key) => rows.get(key));
        });
    });
    return (key) => getLoader().load(key);
};
