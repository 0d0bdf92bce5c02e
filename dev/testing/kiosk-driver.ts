import type { CreatePairingRequest, KioskNonce, Pairing, UploadReceipt } from '@solemap/core';
import type { AxiosInstance } from 'axios';

import type { KioskSwitches } from '../kiosk/dev-kiosk';
import type { LiftRequest, SetRequest } from '../server/kiosk-routes';
import type { TestAccount } from './account';
import { createApiClient } from './api-client';

/** Operates the dev server's kiosk. */
export class KioskDriver {
    private readonly api: AxiosInstance;

    constructor(serverUrl: string) {
        this.api = createApiClient(`${serverUrl}/dev/kiosk`);
    }

    async createNonce(): Promise<KioskNonce> {
        return (await this.api.post('/nonces', {})).data;
    }

    /** Creates an active pairing through the API, without the app. */
    async pairAccount(
        account: TestAccount,
        request: Omit<CreatePairingRequest, 'nonce'> = {},
    ): Promise<Pairing> {
        const { nonce } = await this.createNonce();
        const body = { nonce, mode: 'squat', loadKg: 60, ...request };
        return (await account.api.post('/pairings', body)).data;
    }

    /** By default, 5 reps at the pairing's load. */
    async postSet(request: SetRequest = {}): Promise<UploadReceipt> {
        return (await this.api.post('/sets', request)).data;
    }

    /** Starts to play a sensor stream through the kiosk program, and resolves at once. */
    async playLift(request: LiftRequest = {}): Promise<void> {
        await this.api.post('/lifts', request);
    }

    /** Resolves once the kiosk has tried to read its pairing and to send its queued uploads. */
    async setSwitches(switches: Partial<KioskSwitches>): Promise<void> {
        await this.api.patch('/switches', switches);
    }

    async endPairing(): Promise<void> {
        await this.api.delete('/pairing');
    }
}
