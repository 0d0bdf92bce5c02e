import { randomUUID } from 'node:crypto';

import { emailSchema, type Mode, type TrainingSession } from '@solemap/core';
import type { Storage } from '@solemap/server/dependencies';
import { createTokenFamily, type Principal } from '@solemap/server/modules/accounts/token-service';
import { resolveExercise } from '@solemap/server/modules/pairings/lifecycle';
import { parseUpload } from '@solemap/server/modules/uploads/parse-upload';
import { createServices, type Services } from '@solemap/server/services';
import { MINUTE_MS } from '@solemap/server/time';

import { FakeClock } from '../fake-clock';
import { generateSet, type GenerateSetOptions } from '../sets/generate-set';

export interface SeedSet extends Partial<GenerateSetOptions> {
    recordedAt: Date | string;
    loadKg: number;
    isWarmup?: boolean;
    tags?: string[];
    /** Of every rep. Without it, the set has no speed. */
    displacementM?: number;
}

export interface SeedSession {
    /** Defaults to `squat`. */
    mode?: Mode;
    coachNote?: string;
    /** Oldest first, and close enough together to be one workout. */
    sets: SeedSet[];
}

interface SeedContext {
    services: Services;
    clock: FakeClock;
    principal: Principal;
    kioskId: string;
}

const seedSession = async (
    { services, clock, principal, kioskId }: SeedContext,
    { mode = 'squat', coachNote, sets }: SeedSession,
): Promise<TrainingSession> => {
    const { kiosks, pairings, uploads, records } = services;
    const { userId } = principal;
    let pairingId = '';
    let sessionId = '';
    for (const { recordedAt, loadKg, isWarmup = false, tags, displacementM, ...options } of sets) {
        clock.setTime(recordedAt);
        // A scan before each set continues the workout after a rest that outlasts a pairing.
        const { nonce } = await kiosks.createNonce(kioskId);
        pairingId = (await pairings.createPairing(principal, { nonce, mode, loadKg })).id;

        const exercise = resolveExercise(mode, options.exercise);
        const seed = Math.floor(clock.now().getTime() / MINUTE_MS);
        const measurement = generateSet({ seed, sensorFault: 'none', ...options, exercise });
        const repBoundaries = measurement.repBoundaries.map((rep) => ({ ...rep, displacementM }));
        const upload = parseUpload({
            ...measurement,
            repBoundaries,
            uploadId: randomUUID(),
            pairingId,
            exercise,
        });
        const { receipt } = await uploads.storeUpload(kioskId, upload);
        sessionId = receipt.sessionId;
        if (isWarmup || tags) await records.updateSet(userId, receipt.setId, { isWarmup, tags });
    }
    await pairings.closePairing({ userId }, pairingId);
    return coachNote
        ? records.setCoachNote(userId, sessionId, { coachNote })
        : records.getSession(userId, sessionId);
};

/**
 * Records `sessions` for the account of `email`, through the real services with a clock set to each
 * set's instant. Like any scan, it ends a pairing that the account has open.
 */
export const seedSessions = async (
    storage: Storage,
    email: string,
    sessions: SeedSession[],
): Promise<TrainingSession[]> => {
    const user = await storage.repositories.users.findUserByEmail(emailSchema.parse(email));
    if (!user) throw new Error(`No account has the email ${email}`);

    const clock = new FakeClock(new Date());
    const services = createServices({ ...storage, clock, mailer: null });
    const tokens = await createTokenFamily(storage.repositories, user.id, clock.now());
    const principal = await services.tokens.authenticateUser(tokens.accessToken);
    const kiosk = await services.kiosks.createKiosk({ name: 'Rack 1', location: 'Seed data' });

    const seededSessions = [];
    for (const session of sessions) {
        seededSessions.push(
            await seedSession({ services, clock, principal, kioskId: kiosk.id }, session),
        );
    }
    await services.tokens.logOut(tokens.refreshToken);
    return seededSessions;
};
