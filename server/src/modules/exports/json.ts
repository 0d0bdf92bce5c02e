import { Readable } from 'node:stream';

import type { MeasuredSet, User } from '@solemap/core';

import type { Repositories } from '../../dependencies';
import { decompressFrames } from '../records/compressed-frames';
import { toSetSummary, toTrainingSession } from '../records/mappers';
import type { SessionRecord } from '../records/session-repository';
import { type ExportedSet, openSessions, openSets } from './history';

interface ExportContent {
    user: User;
    sessions: AsyncIterable<SessionRecord>;
    sets: AsyncIterable<ExportedSet>;
}

/** A suspended generator keeps its locals alive, so the frame objects must not be among them. */
const serializeSet = (record: ExportedSet, compressedFrames: Buffer): Buffer => {
    const set: MeasuredSet = {
        ...toSetSummary(record),
        frames: decompressFrames(compressedFrames),
    };
    return Buffer.from(JSON.stringify(set));
};

async function* iterateChunks(
    repositories: Repositories,
    { user, sessions, sets }: ExportContent,
    now: Date,
): AsyncGenerator<string | Buffer> {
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
        yield serializeSet(record, compressedFrames);
        separator = ',';
    }
    yield ']}';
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
