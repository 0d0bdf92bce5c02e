import { onlineManager } from '@tanstack/react-query';
import {
    AxiosError,
    type AxiosInstance,
    type AxiosResponse,
    create,
    isAxiosError,
    isCancel,
} from 'axios';

import { i18n } from '@/locale/i18n';
import { getServices } from '@/services';

import { ApiError } from './errors';
import { recordCallSuccess, reportCallFailure } from './failure-reports';

declare module 'axios' {
    interface AxiosRequestConfig {
        /** On the clock of `performance.now`. */
        sentAt?: number;
    }
}

const REQUEST_TIMEOUT_MS = 10_000;

export const createHttpClient = (): AxiosInstance => {
    const client = create({ timeout: REQUEST_TIMEOUT_MS });
    client.interceptors.request.use((config) => {
        config.sentAt = performance.now();
        config.baseURL = getServices().apiUrl;
        config.headers.set('Accept-Language', i18n.language);
        return config;
    });
    return client;
};

/** A proxy's maintenance or login page can have status 200, and must not be stored as data. */
const rejectHtmlPage = (response: AxiosResponse): AxiosResponse => {
    if (!String(response.headers['content-type']).startsWith('text/html')) return response;
    const { config, request } = response;
    throw new AxiosError(
        'The body is HTML',
        AxiosError.ERR_BAD_RESPONSE,
        config,
        request,
        response,
    );
};

let lastResponseAt = -Infinity;

const recordServerResponse = (): void => {
    lastResponseAt = performance.now();
    onlineManager.setOnline(true);
};

/** A call that was sent during an outage can fail after the server has answered a later one. */
const isStaleFailure = ({ config }: AxiosError): boolean =>
    (config?.sentAt ?? Infinity) < lastResponseAt;

/** Makes `client` reject with `ApiError`, report its failures and update the online status. */
export const addOutcomeInterceptor = (client: AxiosInstance): void => {
    client.interceptors.response.use(rejectHtmlPage);
    client.interceptors.response.use(
        (response) => {
            recordCallSuccess();
            recordServerResponse();
            return response;
        },
        (cause: unknown) => {
            if (isCancel(cause) || !isAxiosError(cause)) throw cause;
            const error = new ApiError(cause);
            reportCallFailure(error);
            if (error.code !== 'network') recordServerResponse();
            else if (!isStaleFailure(cause)) onlineManager.setOnline(false);
            throw error;
        },
    );
};

/** For the routes that take no access token. */
export const publicClient = createHttpClient();
addOutcomeInterceptor(publicClient);
