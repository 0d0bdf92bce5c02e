import {
    exerciseSchema,
    loadKgSchema,
    MAX_FRAME_TIME_MS,
    MAX_UPLOAD_BYTES,
    modeSchema,
    setUploadSchema,
} from '@solemap/core';
import { ApiError, createValidationError } from '@solemap/server/api-error';
import { resolveExercise } from '@solemap/server/modules/pairings/lifecycle';
import type { FastifyPluginAsync } from 'fastify';
import * as z from 'zod';

import type { DevKiosk } from '../kiosk/dev-kiosk';
import { createLiftStream, listStreamNames, readStream } from '../kiosk/sensor-streams';
import { generateSet } from '../sets/generate-set';
import { SET_PATTERNS } from '../sets/patterns';
import { listRecordingNames, readRecording } from '../sets/recordings';

const MAX_LIFT_REP_COUNT = 50;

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

/** Without `stream`, the lift is generated, by default with the pairing's exercise and load. */
const liftRequestSchema = z
    .strictObject({
        ...setRequestSchema.pick({ pattern: true, seed: true, exercise: true }).shape,
        stream: z
            .string()
            .overwrite((name) => name.replace(/\.csv$/, ''))
            .refine((name) => listStreamNames().includes(name), 'Must name a file in STREAMS_DIR'),
        reps: z.int().min(1).max(MAX_LIFT_REP_COUNT),
        loadKg: loadKgSchema,
        /** A multiple of real time. */
        speed: z.number().min(1),
    })
    .partial();
export type LiftRequest = z.infer<typeof liftRequestSchema>;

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

/** Lets scripts, tests and the dev page operate the kiosk. */
export const devKioskRoutes: FastifyPluginAsync<{ kiosk: DevKiosk }> = async (app, { kiosk }) => {
    const { program } = kiosk;
    let setCount = 0;

    app.post('/nonces', async (_request, reply) =>
        reply.code(201).send(await program.pairings.renewNonce().catch(throwOfflineError)),
    );

    app.post('/sets', { bodyLimit: MAX_UPLOAD_BYTES }, async (request, reply) => {
        const {
            pattern,
            seed = ++setCount,
            durationMs,
            recording,
            ...overrides
        } = parseBody(setRequestSchema, request.body);
        const record = await kiosk.postSet((pairingExercise) => {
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

    app.post('/lifts', async (request, reply) => {
        const {
            stream: streamName,
            speed,
            ...options
        } = parseBody(liftRequestSchema, request.body);
        await program.refreshState();
        const pairing = program.pairings.getActivePairing();
        const stream = streamName
            ? await readStream(streamName)
            : createLiftStream({
                  seed: ++setCount,
                  exercise: pairing?.exercise ?? undefined,
                  loadKg: pairing?.loadKg,
                  ...options,
              });
        kiosk.playLift(stream, speed);
        return reply.code(202).send({});
    });

    app.delete('/pairing', async (_request, reply) => {
        await program.refreshState();
        if (program.pairings.pairing) await program.endPairing(program.pairings.pairing.id);
        return reply.code(204).send();
    });

    app.patch('/switches', async (request, reply) => {
        await kiosk.setSwitches(parseBody(switchesSchema, request.body));
        return reply.code(204).send();
    });
};
