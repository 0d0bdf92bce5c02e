import type { Tokens } from '@solemap/core';

export interface TokenStore {
    /** Resolves to `null` when no tokens are stored, and rejects when the store cannot be read. */
    loadTokens(): Promise<Tokens | null>;
    saveTokens(tokens: Tokens): Promise<void>;
    clearTokens(): Promise<void>;
    /** The refresh tokens of ended sign-ins that the server has yet to revoke. */
    loadPendingRevocations(): Promise<string[]>;
    savePendingRevocations(refreshTokens: string[]): Promise<void>;
}

export interface CrashReporter {
    setUserId(userId: string | null): void;
    recordError(error: Error): void;
}

/** The app's external dependencies, injected by an entry point. */
export interface AppServices {
    apiUrl: string;
    privacyPolicyUrl: string;
    tokenStore: TokenStore;
    crashReporter: CrashReporter;
    openSystemSettings(): Promise<void>;
}

let injectedServices: AppServices | undefined;

export const injectServices = (services: AppServices): void => {
    injectedServices = services;
};

export const getServices = (): AppServices => {
    if (!injectedServices) throw new Error('getServices was called before initializeApp');
    return injectedServices;
};
