import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';

import { idSchema, instantSchema } from '@solemap/core';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

/** Later releases read this format from the logs that operators keep. */
const deletionEventSchema = z.object({
    event: z.enum(['deletionRequested', 'deletionCanceled']),
    userId: idSchema,
    occurredAt: instantSchema.transform((instant) => new Date(instant)),
});
export type DeletionEvent = z.infer<typeof deletionEventSchema>;

export type DeletionLogger = (event: DeletionEvent) => void;

const MESSAGES: Record<DeletionEvent['event'], string> = {
    deletionRequested: 'Deletion requested',
    deletionCanceled: 'Deletion canceled',
};

export const createDeletionLogger =
    ({ auditLog }: Pick<FastifyInstance, 'auditLog'>): DeletionLogger =>
    (event) =>
        auditLog.info(event, MESSAGES[event.event]);

/** Skips a prefix such as syslog's. Returns `null` for a line that the server did not write. */
const parseLogEntry = (line: string): object | null => {
    try {
        const entry = JSON.parse(line.slice(line.indexOf('{')));
        return typeof entry.level === 'number' ? entry : null;
    } catch {
        return null;
    }
};

/** Throws for the wrong files, which would otherwise read as "nobody canceled". */
export const readDeletionEvents = async (logPaths: string[]): Promise<DeletionEvent[]> => {
    const events: DeletionEvent[] = [];
    let isEveryFileEmpty = true;
    for (const logPath of logPaths) {
        const input = createReadStream(logPath);
        let hasEntry = false;
        for await (const line of createInterface({ input, crlfDelay: Infinity })) {
            const entry = parseLogEntry(line);
            hasEntry ||= entry !== null;
            const event = entry && 'event' in entry && deletionEventSchema.safeParse(entry).data;
            if (event) events.push(event);
        }
        if (hasEntry) isEveryFileEmpty = false;
        else if (input.bytesRead > 0) {
            throw new Error(`${logPath} must hold the server's JSON lines, uncompressed`);
        }
    }
    if (isEveryFileEmpty) throw new Error('The log is empty. Omit --log to restore without one');
    return events;
};
