import type { Tokens } from '@solemap/core';
import { CanceledError } from 'axios';

import { getServices } from '@/services';

import { hasErrorCode } from './errors';
import { publicClient } from './http-client';

/** The tokens of one sign-in. Once it is closed, no call made under it can complete. */
export class TokenSession {
    private readonly onRevoked: () => void;
    private isClosed = false;
    private tokens: Tokens | null = null;
    private pendingRefresh: Promise<void> | null = null;

    constructor(onRevoked: () => void) {
        this.onRevoked = onRevoked;
    }

    close(): void {
        this.isClosed = true;
    }

    throwIfClosed(): void {
        if (this.isClosed) throw new CanceledError('The token session is closed');
    }

    /** A read error rejects without revoking the session, and the next call reads again. */
    async getTokens(): Promise<Tokens> {
        if (!this.tokens) {
            const storedTokens = await getServices().tokenStore.loadTokens();
            this.tokens ??= storedTokens;
        }
        this.throwIfClosed();
        return this.tokens ?? this.revoke();
    }

    /** Concurrent callers share one refresh, and a token that is already replaced needs none. */
    async refreshTokens(rejectedAccessToken: string): Promise<void> {
        const { accessToken, refreshToken } = await this.getTokens();
        if (accessToken !== rejectedAccessToken) return;
        this.pendingRefresh ??= this.rotateTokens(refreshToken).finally(() => {
            this.pendingRefresh = null;
        });
        await this.pendingRefresh;
    }

    private async rotateTokens(refreshToken: string): Promise<void> {
        try {
            const { data } = await publicClient.post<Tokens>('/auth/refresh', { refreshToken });
            this.throwIfClosed();
            // Saved before use: if the write fails, the stored refresh token is still valid.
            await getServices().tokenStore.saveTokens(data);
            this.tokens = data;
        } catch (error) {
            this.throwIfClosed();
            if (hasErrorCode(error, 'invalid_token')) this.revoke();
            throw error;
        }
    }

    private revoke(): never {
        this.onRevoked();
        throw new CanceledError('The token session is revoked');
    }
}
