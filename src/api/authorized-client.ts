import { type AxiosInstance, HttpStatusCode, isAxiosError } from 'axios';

import { addOutcomeInterceptor, createHttpClient, publicClient } from './http-client';
import type { TokenSession } from './token-session';

const BEARER_PREFIX = 'Bearer ';

/** Creates a client that sends the access token and, on a 401, refreshes once and replays. */
export const createAuthorizedClient = (session: TokenSession): AxiosInstance => {
    const client = createHttpClient();
    const getAuthorization = async (): Promise<string> =>
        BEARER_PREFIX + (await session.getTokens()).accessToken;

    client.interceptors.request.use(async (config) => {
        config.headers.Authorization = await getAuthorization();
        return config;
    });

    client.interceptors.response.use(undefined, async (error: unknown) => {
        if (!isAxiosError(error) || error.response?.status !== HttpStatusCode.Unauthorized) {
            throw error;
        }
        const { config } = error.response;
        await session.refreshTokens(
            String(config.headers.Authorization).slice(BEARER_PREFIX.length),
        );
        config.headers.Authorization = await getAuthorization();
        return publicClient.request(config);
    });

    // A late outcome must reach neither the caches nor the crash reports of the next account.
    client.interceptors.response.use(
        (response) => {
            session.throwIfClosed();
            return response;
        },
        (error: unknown) => {
            session.throwIfClosed();
            throw error;
        },
    );

    addOutcomeInterceptor(client);
    return client;
};
