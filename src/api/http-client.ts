import { onlineManager } from '@tanstack/react-query';
import { type AxiosInstance, create, isAxiosError, isCancel } from 'axios';

import { i18n } from '@/locale/i18n';
import { getServices } from '@/services';

import { ApiError } from './errors';
import { recordCallSuccess, reportCallFailure } from './failure-reports';

const REQUEST_TIMEOUT_MS = 10_000;

export const createHttpClient = (): AxiosInstance => {
    const client = create({ timeout: REQUEST_TIMEOUT_MS });
    client.interceptors.request.use((config) => {
        config.baseURL = getServices().apiUrl;
        config.headers.set('Accept-Language', i18n.language);
        return config;
    });
    return client;
};

/** Makes `client` reject with `ApiError`, report its failures and update the online status. */
export const addOutcomeInterceptor = (client: AxiosInstance): void => {
    client.interceptors.response.use(
        (response) => {
            recordCallSuccess();
            onlineManager.setOnline(true);
            return response;
        },
        (cause: unknown) => {
            if (isCancel(cause) || !isAxiosError(cause)) throw cause;
            const error = new ApiError(cause);
            reportCallFailure(error);
            onlineManager.setOnline(error.code !== 'network');
            throw error;
        },
    );
};

/** For the routes that take no access token. */
export const publicClient = createHttpClient();
addOutcomeInterceptor(publicClient);
