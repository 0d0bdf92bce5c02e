import type { Exercise, SessionSet, TrainingSession, UnconfirmedSet } from '@solemap/core';
import { expect } from 'vitest';

import { type Clock, DAY_MS, MINUTE_MS } from '../../src/time';
import type { UserActor } from '../actors';
import { getInstant } from '../test-server';

const TOKEN_RENEWAL_INTERVAL_MS = 10 * MINUTE_MS;

export interface Setup {
    exercise: Exercise;
    loadKg: number;
}

/** A person, and the requests of the app on their phone. */
export class Member {
    /** Newest first. */
    readonly pairingIds: string[] = [];
    private cursor = '';
    private tokenTimeMs = -Infinity;

    constructor(
        private readonly clock: Clock,
        private readonly user: UserActor,
        readonly bodyMassKg: number,
    ) {}

    /** Confirms `setup` if the app asks for one, which it does not after a rescan. */
    async scanCode(nonce: string, setup: Setup): Promise<void> {
        const user = await this.openApp();
        const { status, body } = await user.post('/pairings', { nonce });
        expect(status).toBe(201);
        this.pairingIds.unshift(body.id);
        if (body.state === 'pending') await this.sendSetup(setup);
    }

    /** Returns `false` if the pairing has closed. */
    async sendSetup({ exercise: mode, loadKg }: Setup): Promise<boolean> {
        const user = await this.openApp();
        return (
            (await user.patch(`/pairings/${this.pairingIds[0]}`, { mode, loadKg })).status === 200
        );
    }

    async sendHeartbeat(): Promise<void> {
        const user = await this.openApp();
        const { body } = await user.get(`/pairings/active/sets?since=${this.cursor}`);
        this.cursor = body?.cursor ?? this.cursor;
    }

    async endSession(): Promise<void> {
        await (await this.openApp()).delete(`/pairings/${this.pairingIds[0]}`);
    }

    async listUnconfirmedSets(): Promise<UnconfirmedSet[]> {
        return (await (await this.openApp()).get('/unconfirmed-sets')).body.sets;
    }

    /** Returns the ids of the sets that the member was asked about. */
    async answerQuestions(isOwnSet: (setId: string) => boolean): Promise<string[]> {
        const setIds = (await this.listUnconfirmedSets()).map(({ id }) => id);
        for (const setId of setIds) {
            const path = `/unconfirmed-sets/${setId}`;
            await (isOwnSet(setId) ? this.user.post(`${path}/confirm`) : this.user.delete(path));
        }
        return setIds;
    }

    /** Returns the confirmed sets, oldest first. */
    async listSets(): Promise<SessionSet[]> {
        const user = await this.openApp();
        const { body } = await user.get(
            `/sessions?from=${getInstant()}&to=${getInstant(365 * DAY_MS)}`,
        );
        return body.sessions.reverse().flatMap(({ sets }: TrainingSession) => sets);
    }

    private async openApp(): Promise<UserActor> {
        const timeMs = this.clock.now().getTime();
        if (timeMs - this.tokenTimeMs > TOKEN_RENEWAL_INTERVAL_MS) {
            await this.user.refreshTokens();
            this.tokenTimeMs = timeMs;
        }
        return this.user;
    }
}
