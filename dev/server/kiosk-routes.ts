import {
    exerciseSchema,
    MAX_FRAME_TIME_MS,
    MAX_UPLOAD_BYTES,
    modeSchema,
    setUploadSchema,
} from '@solemap/core';
import { ApiError, createValidationError } from '@solemap/server/api-error';
import { resolveExercise } from '@solemap/server/modules/pairings/lifecycle';
import type { FastifyPluginAsync } from 'fastify';
import * as z from 'zod';

import type { KioskSimulator } from '../kiosk/kiosk-simulator';
import { generateSet } from '../sets/generate-set';
import { SET_PATTERNS } from '../sets/patterns';
import { listRecordingNames, readRecording } from '../sets/recordings';

/** Any other field overrides that field of the upload, and `POST /kiosk/sets` validates it. */
const setRequestSchema = z
    .looseObject({
        pattern: z.enum(SET_PATTERNS),
        seed: z.int(),
        durationMs: z.int().positive().max(MAX_FRAME_TIME_MS),
        recording: z
            .string()
            .refine(
                (name) => listRecordingNames().includes(name),
                'Must name a file in RECORDINGS_DIR',
            ),
        reps: setUploadSchema.shape.reps,
        mode: modeSchema,
        exercise: exerciseSchema,
    })
    .partial();
export type SetRequest = z.infer<typeof setRequestSchema>;

const switchesSchema = z
    .object({ isNetworkEnabled: z.boolean(), isOccupied: z.boolean() })
    .partial();

const parseBody = <Body>(schema: z.ZodType<Body>, body: unknown = {}): Body => {
    const result = schema.safeParse(body);
    if (result.success) return result.data;
    throw createValidationError(
        result.error.issues.map(({ path, message }) => ({ path: path.join('.'), message })),
    );
};

const throwOfflineError = (cause: unknown): never => {
    throw new ApiError('unavailable', { message: 'The kiosk cannot reach the server.', cause });
};

/** Lets scripts, tests and the dev page operate the kiosk simulator. */
export const devKioskRoutes: FastifyPluginAsync<{ kiosk: KioskSimulator }> = async (
    app,
    { kiosk },
) => {
    let setCount = 0;

    app.post('/nonces', async (_request, reply) =>
        reply.code(201).send(await kiosk.renewNonce().catch(throwOfflineError)),
    );

    app.post('/sets', { bodyLimit: MAX_UPLOAD_BYTES }, async (request, reply) => {
        const {
            pattern,
            seed = ++setCount,
            durationMs,
            recording,
            ...overrides
        } = parseBody(setRequestSchema, request.body);
        const record = await kiosk.recordSet((pairingExercise) => {
            const exercise = resolveExercise(
                overrides.mode ?? 'pt',
                overrides.exercise ?? pairingExercise,
            );
            const measurement = recording
                ? readRecording(recording).set
                : generateSet({ seed, pattern, durationMs, exercise, reps: overrides.reps });
            return { ...measurement, ...overrides };
        });
        if (!record) {
            throw new ApiError('pairing_ended', {
                message: 'Nobody is linked. Scan the code and confirm on the phone first.',
            });
        }
        if (!record.response) return reply.code(202).send({ uploadId: record.uploadId });
        return reply.code(record.response.status).send(record.response.body);
    });

    app.delete('/pairing', async (_request, reply) => {
        await kiosk.endPairing().catch(throwOfflineError);
        return reply.code(204).send();
    });

    app.patch('/switches', async (request, reply) => {
        await kiosk.setSwitches(parseBody(switchesSchema, request.body));
        return reply.code(204).send();
    });
};
