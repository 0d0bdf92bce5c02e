import pg from 'pg';

/** Runs `text` on a connection of its own, and returns the rows. */
export const runQuery = async <Row extends pg.QueryResultRow>(
    databaseUrl: string,
    text: string,
    values?: unknown[],
): Promise<Row[]> => {
    const client = new pg.Client({
        connectionString: databaseUrl,
        connectionTimeoutMillis: 10_000,
    });
    await client.connect();
    try {
        return (await client.query<Row>(text, values)).rows;
    } finally {
        await client.end();
    }
};
