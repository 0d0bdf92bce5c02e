import { Readable } from 'node:stream';

import type { User } from '@solemap/core';

import type { Repositories } from '../../dependencies';
import { decompressFrames } from '../records/compressed-frames';
import { toSetSummary, toTrainingSession } from '../records/mappers';
import type { SessionRecord } from '../records/session-repository';
import { iterateSetJson } from '../records/set-json';
import { listUnconfirmedSets } from '../unconfirmed-sets/service';
import { type ExportedSet, openSessions, openSets } from './history';

interface ExportContent {
    user: User;
    sessions: AsyncIterable<SessionRecord>;
    sets: AsyncIterable<ExportedSet>;
}

async function* iterateChunks(
    repositories: Repositories,
    { user, sessions, sets }: ExportContent,
    now: Date,
): AsyncGenerator<string> {
    yield `{"user":${JSON.stringify(user)},"sessions":[`;
    let separator = '';
    for await (const record of sessions) {
        yield separator + JSON.stringify(toTrainingSession(record, now));
        separator = ',';
    }

    yield '],"sets":[';
    separator = '';
    for await (const record of sets) {
        const compressedFrames = await repositories.sets.findCompressedFrames(user.id, record.id);
        // The set was deleted after its page was read.
        if (!compressedFrames) continue;
        yield separator;
        yield* iterateSetJson(toSetSummary(record), decompressFrames(compressedFrames));
        separator = ',';
    }
    const unconfirmedSets = await listUnconfirmedSets(repositories, user.id);
    yield `],"unconfirmedSets":${JSON.stringify(unconfirmedSets)}}`;
}

/** A byte stream applies backpressure by size, so it holds the frames of one set at a time. */
export const createJsonStream = async (
    repositories: Repositories,
    user: User,
    now: Date,
): Promise<Readable> => {
    const sessions = await openSessions(repositories, user.id);
    const sets = await openSets(repositories, user.id);
    const chunks = iterateChunks(repositories, { user, sessions, sets }, now);
    return Readable.from(chunks, { objectMode: false });
};
