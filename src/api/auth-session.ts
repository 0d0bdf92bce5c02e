import type { AuthResponse } from '@solemap/core';
import { onlineManager } from '@tanstack/react-query';
import { type AxiosInstance, CanceledError } from 'axios';

import { getServices } from '@/services';
import {
    restoreAuthState,
    setSignedIn,
    setSignedOut,
    type SignOutNotice,
    useAuthStore,
} from '@/stores/auth';

import { createAuthorizedClient } from './authorized-client';
import { waitUntilReconnected } from './connectivity';
import { isTransientError } from './errors';
import { publicClient } from './http-client';
import { TokenSession } from './token-session';

const LOGOUT_RETRY_DELAY_MS = 10_000;

let activeAuth: { session: TokenSession; client: AxiosInstance } | null = null;
let pendingDiscard = Promise.resolve();

const closeTokenSession = (): void => {
    activeAuth?.session.close();
    activeAuth = null;
};

const openTokenSession = (): void => {
    closeTokenSession();
    const session = new TokenSession(() => signOut({ kind: 'sessionEnded' }));
    activeAuth = { session, client: createAuthorizedClient(session) };
};

export const getAuthorizedClient = (): AxiosInstance => {
    if (!activeAuth) throw new CanceledError('No user is signed in');
    return activeAuth.client;
};

/** Logout also ends the pairing, so it is retried until the server responds. */
const revokeRefreshToken = async (refreshToken: string): Promise<void> => {
    try {
        await publicClient.post('/auth/logout', { refreshToken });
    } catch (error) {
        if (!isTransientError(error)) return;
        if (!onlineManager.isOnline()) await waitUntilReconnected();
        else await new Promise((resolve) => setTimeout(resolve, LOGOUT_RETRY_DELAY_MS));
        await revokeRefreshToken(refreshToken);
    }
};

const discardStoredTokens = async (): Promise<void> => {
    const { tokenStore, crashReporter } = getServices();
    const tokens = await tokenStore.loadTokens().catch(() => null);
    if (tokens) void revokeRefreshToken(tokens.refreshToken);
    // Tokens that a failure leaves behind sign no one in, and the next launch discards them.
    await tokenStore.clearTokens().catch((error) => crashReporter.recordError(error));
};

export const restoreAuthSession = (): void => {
    restoreAuthState();
    if (useAuthStore.getState().userId) {
        openTokenSession();
    } else {
        // The iOS keychain keeps the tokens of an earlier installation.
        pendingDiscard = discardStoredTokens();
    }
};

export const startAuthSession = async ({ user, ...tokens }: AuthResponse): Promise<void> => {
    // A slow discard would otherwise remove, or revoke, the new tokens.
    await pendingDiscard;
    await getServices().tokenStore.saveTokens(tokens);
    openTokenSession();
    setSignedIn(user.id);
};

/** Takes effect synchronously and never waits for the network. */
export const signOut = (notice: SignOutNotice | null = null): void => {
    closeTokenSession();
    setSignedOut(notice);
    pendingDiscard = discardStoredTokens();
};
