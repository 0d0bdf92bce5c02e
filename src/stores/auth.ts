import { create } from 'zustand';

import { accountStorage, clearUserStorage } from '@/storage';

const USER_ID_KEY = 'userId';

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

export const subscribeToUserId = (listener: (userId: string | null) => void): (() => void) =>
    useAuthStore.subscribe((state, previousState) => {
        if (state.userId !== previousState.userId) listener(state.userId);
    });
