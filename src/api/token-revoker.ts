import { onlineManager } from '@tanstack/react-query';

import type { AppServices } from '@/services';

import { hasErrorCode } from './errors';
import { sendHttpRequest } from './http-client';

const RETRY_DELAY_MS = 5000;

/**
 * Keeps the refresh token of each ended sign-in in the token store until the server has revoked it,
 * which also ends its pairing. It outlives sign-ins, and the next launch takes over its work.
 */
export class TokenRevoker {
    private readonly services: AppServices;
    private readonly unsubscribe: () => void;
    private lastStoreUpdate = Promise.resolve();
    private retryTimer: ReturnType<typeof setTimeout> | undefined;
    private isStopped = false;

    constructor(services: AppServices) {
        this.services = services;
        this.unsubscribe = onlineManager.subscribe((isOnline) => {
            if (isOnline) this.revokePendingTokens();
        });
    }

    stop(): void {
        this.isStopped = true;
        clearTimeout(this.retryTimer);
        this.unsubscribe();
    }

    /** Tokens that a store error leaves behind sign no one in, and the next launch discards them. */
    discardStoredTokens(): void {
        const { tokenStore } = this.services;
        this.enqueueStoreUpdate(async () => {
            const tokens = await tokenStore.loadTokens();
            if (tokens) {
                const refreshTokens = await tokenStore.loadPendingRevocations();
                await tokenStore.savePendingRevocations([...refreshTokens, tokens.refreshToken]);
            }
            await tokenStore.clearTokens();
        });
        this.revokePendingTokens();
    }

    revokePendingTokens(): void {
        clearTimeout(this.retryTimer);
        this.enqueueStoreUpdate(async () => {
            const refreshTokens = await this.services.tokenStore.loadPendingRevocations();
            if (!this.isStopped) refreshTokens.forEach((token) => void this.revokeToken(token));
        });
    }

    /** Never waits for the network. */
    waitForStoreUpdates(): Promise<void> {
        return this.lastStoreUpdate;
    }

    private async revokeToken(refreshToken: string): Promise<void> {
        try {
            await sendHttpRequest({ method: 'POST', url: '/auth/logout', data: { refreshToken } });
        } catch (error) {
            if (!hasErrorCode(error, 'invalid_request')) return this.scheduleRetry();
        }
        const { tokenStore } = this.services;
        this.enqueueStoreUpdate(async () => {
            const refreshTokens = await tokenStore.loadPendingRevocations();
            await tokenStore.savePendingRevocations(
                refreshTokens.filter((token) => token !== refreshToken),
            );
        });
    }

    private scheduleRetry(): void {
        clearTimeout(this.retryTimer);
        if (this.isStopped) return;
        this.retryTimer = setTimeout(() => this.revokePendingTokens(), RETRY_DELAY_MS);
    }

    private enqueueStoreUpdate(updateStore: () => Promise<void>): void {
        this.lastStoreUpdate = this.lastStoreUpdate
            .then(updateStore)
            .catch((error) => this.services.crashReporter.recordError(error));
    }
}
