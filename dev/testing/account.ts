import type { AuthResponse, Tokens, TrainingSession, User } from '@solemap/core';
import type { AxiosInstance } from 'axios';

import type { SeedSession } from '../demo/seed-sessions';
import type { DevServer } from '../server/start-dev-server';
import { createApiClient } from './api-client';

export interface TestAccount {
    email: string;
    password: string;
    user: User;
    /** Acts as this user on another phone, whatever the app does with its own tokens. */
    api: AxiosInstance;
    createTokens: () => Promise<Tokens>;
    /** Stores past sessions. It ends the account's open pairing, so call it before pairing. */
    seedSessions: (sessions: SeedSession[]) => Promise<TrainingSession[]>;
}

export const createAccount = async (server: DevServer, email: string): Promise<TestAccount> => {
    const credentials = { email, password: 'test-account-password' };
    const publicApi = createApiClient(server.url);
    const { user } = (await publicApi.post<AuthResponse>('/auth/signup', credentials)).data;

    const createTokens = async (): Promise<Tokens> => {
        const { data } = await publicApi.post<AuthResponse>('/auth/login', credentials);
        return { accessToken: data.accessToken, refreshToken: data.refreshToken };
    };

    // Each call signs in, since the test may have advanced the clock past any earlier token.
    const api = createApiClient(server.url);
    api.interceptors.request.use(async (config) => {
        config.headers.setAuthorization(`Bearer ${(await createTokens()).accessToken}`);
        return config;
    });

    return {
        ...credentials,
        user,
        api,
        createTokens,
        seedSessions: (sessions) => server.seedSessions(email, sessions),
    };
};
