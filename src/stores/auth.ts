import { create } from 'zustand';

import { accountStorage, clearUserStorage } from '@/storage';

const USER_ID_KEY = 'userId';
const ERASURE_AT_KEY = 'unconfirmedErasureAt';

/** Why the app returned to Sign-in, when it has something to tell the user there. */
export type SignOutNotice = { kind: 'sessionEnded' } | { kind: 'deletion'; erasureAt: string };

interface AuthState {
    userId: string | null;
    signOutNotice: SignOutNotice | null;
    /** The typed e-mail address, which the signed-out screens share. It is never saved. */
    emailDraft: string;
}

const INITIAL_STATE: AuthState = { userId: null, signOutNotice: null, emailDraft: '' };

export const useAuthStore = create<AuthState>(() => INITIAL_STATE);

export const getEmailDraft = (): string => useAuthStore.getState().emailDraft;

export const setEmailDraft = (emailDraft: string): void => useAuthStore.setState({ emailDraft });

/** Synchronous, so that a relaunch opens Home without waiting for the keychain or the network. */
export const restoreAuthState = (): void =>
    useAuthStore.setState({
        ...INITIAL_STATE,
        userId: accountStorage.getString(USER_ID_KEY) ?? null,
    });

export const setSignedIn = (userId: string): void => {
    clearUserStorage();
    accountStorage.set(USER_ID_KEY, userId);
    useAuthStore.setState({ ...INITIAL_STATE, userId });
};

export const setSignedOut = (signOutNotice: SignOutNotice | null): void => {
    useAuthStore.setState({ userId: null, signOutNotice });
    clearUserStorage();
};

/** Set from the sending of a deletion request until its outcome is known. */
export const setUnconfirmedErasure = (erasureAt: string): void =>
    accountStorage.set(ERASURE_AT_KEY, erasureAt);

export const clearUnconfirmedErasure = (): void => void accountStorage.remove(ERASURE_AT_KEY);

/** A deletion request revokes the tokens, which can be noticed before or without its response. */
export const getRevocationNotice = (): SignOutNotice => {
    const erasureAt = accountStorage.getString(ERASURE_AT_KEY);
    return erasureAt ? { kind: 'deletion', erasureAt } : { kind: 'sessionEnded' };
};

export const subscribeToUserId = (listener: (userId: string | null) => void): (() => void) =>
    useAuthStore.subscribe((state, previousState) => {
        if (state.userId !== previousState.userId) listener(state.userId);
    });
