import type { AuthResponse } from '@solemap/core';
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
import { waitUntilOnline } from './connectivity';
import { hasErrorCode } from './errors';
import { publicClient } from './http-client';
import { TokenSession } from './token-session';

let current: { session: TokenSession; client: AxiosInstance } | null = null;

const closeTokenSession = (): void => {
    current?.session.close();
    current = null;
};

const openTokenSession = (): void => {
    closeTokenSession();
    const session = new TokenSession(() => void signOut({ kind: 'sessionEnded' }));
    current = { session, client: createAuthorizedClient(session) };
};

export const getAuthorizedClient = (): AxiosInstance => {
    if (!current) throw new CanceledError('No user is signed in');
    return current.client;
};

/** Also ends the kiosk link, so it is sent again when the network returns. */
const revokeRefreshToken = async (refreshToken: string): Promise<void> => {
    try {
        await publicClient.post('/auth/logout', { refreshToken });
    } catch (error) {
        if (!hasErrorCode(error, 'network')) return;
        await waitUntilOnline();
        await revokeRefreshToken(refreshToken);
    }
};

const discardStoredTokens = async (): Promise<void> => {
    const { tokenStore } = getServices();
    const tokens = await tokenStore.loadTokens().catch(() => null);
    await tokenStore.clearTokens();
    if (tokens) void revokeRefreshToken(tokens.refreshToken);
};

export const restoreAuthSession = (): void => {
    restoreAuthState();
    if (useAuthStore.getState().userId) openTokenSession();
    // The iOS keychain keeps the tokens of an earlier installation.
    else void discardStoredTokens();
};

export const startAuthSession = async ({ user, ...tokens }: AuthResponse): Promise<void> => {
    await getServices().tokenStore.saveTokens(tokens);
    openTokenSession();
    setSignedIn(user.id);
};

/** Takes effect synchronously and never waits for the network. */
export const signOut = async (notice: SignOutNotice | null = null): Promise<void> => {
    closeTokenSession();
    setSignedOut(notice);
    await discardStoredTokens();
};
