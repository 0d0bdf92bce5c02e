import { type Tokens, tokensSchema } from '@solemap/core';
import { CanceledError } from 'axios';

import { getServices } from '@/services';

import { ApiSession } from './api-session';
import { hasErrorCode } from './errors';
import type { ApiRequest } from './http-client';

/** The `ApiSession` of a sign-in, which also owns its tokens. */
export class TokenSession extends ApiSession {
    private readonly onRevoked: () => void;
    private tokens: Tokens | null = null;
    private pendingRefresh: Promise<void> | null = null;

    constructor(onRevoked: () => void) {
        super();
        this.onRevoked = onRevoked;
    }

    /** Sends the access token and, if that is refused, refreshes once and replays. */
    async sendAuthorizedRequest<Data>(request: ApiRequest<Data>): Promise<Data> {
        const accessToken = await this.getAccessToken();
        try {
            return await this.sendRequest(request, accessToken);
        } catch (error) {
            if (!hasErrorCode(error, 'unauthorized')) throw error;
            return this.sendRequest(request, await this.getAccessToken(accessToken));
        }
    }

    /** Refreshes the tokens first if the current access token is `rejectedAccessToken`. */
    async getAccessToken(rejectedAccessToken?: string): Promise<string> {
        if (rejectedAccessToken !== undefined) await this.refreshTokens(rejectedAccessToken);
        return (await this.getTokens()).accessToken;
    }

    /** A read error rejects without revoking the session, and the next call reads again. */
    private async getTokens(): Promise<Tokens> {
        if (!this.tokens) {
            const storedTokens = await getServices().tokenStore.loadTokens();
            this.tokens ??= storedTokens;
        }
        this.throwIfClosed();
        return this.tokens ?? this.revoke();
    }

    /** Concurrent callers share one refresh, and a token that is already replaced needs none. */
    private async refreshTokens(rejectedAccessToken: string): Promise<void> {
        const { accessToken, refreshToken } = await this.getTokens();
        if (accessToken !== rejectedAccessToken) return;
        this.pendingRefresh ??= this.rotateTokens(refreshToken).finally(() => {
            this.pendingRefresh = null;
        });
        await this.pendingRefresh;
    }

    private async rotateTokens(refreshToken: string): Promise<void> {
        try {
            const tokens = await this.sendRequest({
                method: 'POST',
                url: '/auth/refresh',
                data: { refreshToken },
                schema: tokensSchema,
            });
            // Saved before use: if the write fails, the stored refresh token is still valid.
            await getServices().tokenStore.saveTokens(tokens);
            this.tokens = tokens;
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
