import { toSetOverview } from '@solemap/core';
import { and, eq, gt, lt, sql } from 'drizzle-orm';

import type { Database } from './database';
import { OVERVIEW_VERSION, sets } from './schema';

const BATCH_SIZE = 500;

const isOutdated = lt(sets.overviewVersion, OVERVIEW_VERSION);

/**
 * Recomputes the overviews that an earlier release stored. Each batch commits by itself and takes
 * only row locks, so running instances keep serving, and an interrupted upgrade resumes.
 */
export const upgradeOverviews = async (db: Database): Promise<void> => {
    let lastSequence = 0;
    while (true) {
        const rows = await db
            .select({ id: sets.id, sequence: sets.sequence, analysis: sets.analysis })
            .from(sets)
            .where(and(isOutdated, gt(sets.sequence, lastSequence)))
            .orderBy(sets.sequence)
            .limit(BATCH_SIZE);
        if (rows.length === 0) return;

        const overviews = Object.fromEntries(
            rows.map(({ id, analysis }) => [id, toSetOverview(analysis)]),
        );
        await db
            .update(sets)
            .set({ overview: sql`batch.value`, overviewVersion: OVERVIEW_VERSION })
            .from(sql`json_each(${JSON.stringify(overviews)}) as batch`)
            .where(and(eq(sets.id, sql`batch.key::uuid`), isOutdated));
        lastSequence = rows[rows.length - 1].sequence;
    }
};
