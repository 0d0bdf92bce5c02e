import { errorResponseSchema } from '@solemap/core';
import type { FastifyInstance, RouteOptions } from 'fastify';
import { expect, onTestFinished } from 'vitest';
import * as z from 'zod';

import { FakeClock } from '../../dev/fake-clock';
import { type AppOptions, createApp } from '../src/app';
import type { Mailer } from '../src/mailer';
import { createServices } from '../src/services';
import { createKioskActor, logInUser, signUpUser, type UserActor } from './actors';
import { createClient, createInjectTransport } from './client';
import { setUpStorage, type StorageKind, type TestStorage } from './test-storage';

const START_TIME_MS = Date.parse('2026-03-02T10:00:00.000Z');

/** Returns the ISO instant `offsetMs` after the time at which a test server's clock starts. */
export const getInstant = (offsetMs = 0) => new Date(START_TIME_MS + offsetMs).toISOString();

type TestServerOptions = AppOptions & { mailer?: Mailer };

/** Turns a response that has a field too many or too few for the contract into a 500. */
const enforceResponseSchemas = (app: FastifyInstance) =>
    app.addHook('preSerialization', async ({ routeOptions }, { statusCode }, payload) => {
        const schemas = routeOptions.schema?.response as Record<number, unknown>;
        const schema = statusCode >= 400 ? errorResponseSchema : schemas[statusCode];
        expect(schema).toBeDefined();
        if (schema instanceof z.ZodType) expect(payload).toEqual(schema.parse(payload));
        return payload;
    });

const startTestServer = async (
    { storage, ...storageTools }: TestStorage,
    { mailer, ...options }: TestServerOptions,
) => {
    const clock = new FakeClock(getInstant());
    const dependencies = { ...storage, clock, mailer: mailer ?? null };
    const services = createServices(dependencies);
    const app = createApp(dependencies, options);
    const routes: RouteOptions[] = [];
    app.addHook('onRoute', (route) => void routes.push(route));
    enforceResponseSchemas(app);
    onTestFinished(() => app.close());
    await app.ready();

    const transport = createInjectTransport(app);
    const createKiosk = async (name = 'Rack 1') =>
        createKioskActor(transport, await services.kiosks.createKiosk({ name, location: 'Hall' }));

    return {
        app,
        clock,
        storage,
        services,
        routes,
        ...storageTools,
        createKiosk,
        anonymous: createClient(transport),
        user: await signUpUser(transport),
        kiosk: await createKiosk(),
        signUp: () => signUpUser(transport),
        logIn: (user: UserActor, password = user.password) =>
            logInUser(transport, { email: user.email, password }),
        /** Advances the clock, and renews the access tokens of `users`. */
        advanceTime: async (durationMs: number, ...users: UserActor[]) => {
            clock.advanceTime(durationMs);
            for (const user of users) await user.refreshTokens();
        },
    };
};
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Returns a function that starts a server with one user and one kiosk for the current test. */
export const setUpServer = (kind: StorageKind) => {
    const createEmptyStorage = setUpStorage(kind);
    return async (options: TestServerOptions = {}) =>
        startTestServer(await createEmptyStorage(), options);
};
