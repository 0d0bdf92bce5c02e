import { integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

/** rate-limiter-flexible fixes these column names. */
export const rateLimits = pgTable('rate_limits', {
    key: text().primaryKey(),
    points: integer().notNull(),
    expire: timestamp({ withTimezone: true }),
});
