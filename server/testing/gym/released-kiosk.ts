import type { KioskNonce, KioskStatus } from '@solemap/core';

import type { FakeClock } from '../../../dev/fake-clock';
import { SECOND_MS } from '../../src/time';
import { createUpload, type KioskActor } from '../actors';

const FINAL_STATUSES = [200, 201, 400, 404, 409, 413];

/** A kiosk on the protocol of release 1.0. It weighs nothing, and deletes a refused set. */
export class ReleasedKiosk {
    /** The error of each `recordedAt`. */
    wallClockOffsetMs = 0;
    private isNetworkEnabled = true;
    private nonce: KioskNonce | null = null;
    private pairing: KioskStatus['pairing'] = null;
    private readonly queue: object[] = [];

    constructor(
        private readonly client: KioskActor,
        private readonly clock: FakeClock,
    ) {}

    async synchronize(): Promise<void> {
        if (!this.isNetworkEnabled) return;
        const { status, body } = await this.client.get('/kiosk/pairing');
        if (status !== 200) return;
        this.pairing = body.pairing;
        this.nonce = (await this.client.post('/kiosk/nonces')).body;
        while (this.queue.length > 0) {
            const response = await this.client.post('/kiosk/sets', this.queue[0]);
            if (!FINAL_STATUSES.includes(response.status)) return;
            this.queue.shift();
        }
    }

    /** Its pairing and its queue are on disk. */
    reboot(): Promise<void> {
        return this.synchronize();
    }

    setNetworkEnabled(isEnabled: boolean): Promise<void> {
        this.isNetworkEnabled = isEnabled;
        return this.synchronize();
    }

    async recordSet(): Promise<void> {
        if (this.pairing?.state === 'active') {
            const { id, mode, exercise, loadKg } = this.pairing;
            const recordedAt = new Date(this.clock.now().getTime() + this.wallClockOffsetMs);
            this.queue.push(createUpload(id, { mode, exercise, loadKg, recordedAt }));
        }
        this.clock.advanceTime(20 * SECOND_MS);
        await this.synchronize();
    }

    getScreenState() {
        return { nonce: this.nonce };
    }
}
