const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/postgres';

/** The PostgreSQL server on which tests and benchmarks create their scratch databases. */
export const getDatabaseUrl = (): string => process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
