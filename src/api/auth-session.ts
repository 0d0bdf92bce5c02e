import type { AuthResponse, LiveFrame } from '@solemap/core';
import { CanceledError } from 'axios';

import { getServices } from '@/services';
import {
    getRevocationNotice,
    restoreAuthState,
    setSignedIn,
    setSignedOut,
    type SignOutNotice,
    useAuthStore,
} from '@/stores/auth';

import { ApiSession } from './api-session';
import type { ApiRequest } from './http-client';
import { LiveSocket } from './live-socket';
import { TokenRevoker } from './token-revoker';
import { TokenSession } from './token-session';

let session = new ApiSession();
let tokenRevoker: TokenRevoker | undefined;

const replaceSession = (nextSession: ApiSession): void => {
    session.close();
    session = nextSession;
};

const createTokenSession = (): TokenSession =>
    new TokenSession(() => signOut(getRevocationNotice()));

/** Sends `request` as the signed-in user. */
export const sendRequest = async <Data = void>(request: ApiRequest<Data>): Promise<Data> => {
    if (!(session instanceof TokenSession)) throw new CanceledError('No user is signed in');
    return session.sendAuthorizedRequest(request);
};

/** For the routes that take no access token. */
export const sendPublicRequest = <Data = void>(request: ApiRequest<Data>): Promise<Data> =>
    session.sendRequest(request);

/** Receives the frames of `pairingId` until the returned cleanup runs or the user signs out. */
export const subscribeToLiveFrames = (
    pairingId: string,
    onFrame: (frame: LiveFrame) => void,
): (() => void) =>
    session instanceof TokenSession ? new LiveSocket(session, pairingId, onFrame).close : () => {};

/** Returns the cleanup. */
export const restoreAuthSession = (): (() => void) => {
    tokenRevoker?.stop();
    tokenRevoker = new TokenRevoker(getServices());
    restoreAuthState();
    if (useAuthStore.getState().userId) {
        replaceSession(createTokenSession());
        tokenRevoker.revokePendingTokens();
    } else {
        replaceSession(new ApiSession());
        // The iOS keychain keeps the tokens of an earlier installation.
        tokenRevoker.discardStoredTokens();
    }
    return () => {
        session.close();
        tokenRevoker?.stop();
    };
};

export const startAuthSession = async ({ user, ...tokens }: AuthResponse): Promise<void> => {
    // A slow discard would otherwise remove, or revoke, the new tokens.
    await tokenRevoker?.waitForStoreUpdates();
    await getServices().tokenStore.saveTokens(tokens);
    replaceSession(createTokenSession());
    setSignedIn(user.id);
};

/** Takes effect synchronously and never waits for the network. */
export const signOut = (notice: SignOutNotice | null = null): void => {
    replaceSession(new ApiSession());
    setSignedOut(notice);
    tokenRevoker?.discardStoredTokens();
};
