import { type AxiosRequestConfig, type AxiosResponse, create, HttpStatusCode } from 'axios';
import type * as z from 'zod';

import { i18n } from '@/locale/i18n';
import { getServices } from '@/services';

import { ApiError, readErrorCode } from './errors';

export const INACTIVITY_TIMEOUT_MS = 10_000;

export interface ApiRequest<Data = void> extends Pick<AxiosRequestConfig, 'data' | 'params'> {
    method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
    url: string;
    /** Parses the response's body. Without it, the status must be 202 or 204. */
    schema?: z.ZodType<Data>;
    responseType?: 'arraybuffer';
    signal?: AbortSignal;
}

const client = create({ validateStatus: null });

/** Android applies axios's own `timeout` to the whole body, which would fail a slow download. */
const fetchResponse = async (
    { signal, ...request }: ApiRequest<unknown>,
    accessToken?: string,
): Promise<AxiosResponse> => {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    if (signal?.aborted) abortRequest();
    signal?.addEventListener('abort', abortRequest);
    let timer = setTimeout(abortRequest, INACTIVITY_TIMEOUT_MS);
    let isSettled = false;

    try {
        return await client.request({
            ...request,
            baseURL: getServices().apiUrl,
            headers: {
                'Accept-Language': i18n.language,
                Authorization: accessToken && `Bearer ${accessToken}`,
            },
            signal: controller.signal,
            onDownloadProgress: () => {
                clearTimeout(timer);
                if (!isSettled) timer = setTimeout(abortRequest, INACTIVITY_TIMEOUT_MS);
            },
        });
    } catch (error) {
        throw signal?.aborted ? error : new ApiError('network', request);
    } finally {
        isSettled = true;
        clearTimeout(timer);
        signal?.removeEventListener('abort', abortRequest);
    }
};

/** The API's 200 always holds JSON or packed frames, unlike a proxy's or a captive portal's. */
const isProxyResponse = ({ status, config, headers, data }: AxiosResponse): boolean => {
    if (status !== HttpStatusCode.Ok) return false;
    if (config.responseType !== 'arraybuffer') return typeof data !== 'object';
    return headers['content-type'] !== 'application/octet-stream' || !data?.byteLength;
};

/** Resolves to the parsed body, and rejects with an `ApiError` unless `signal` has aborted. */
export const sendHttpRequest = async <Data = void>(
    request: ApiRequest<Data>,
    accessToken?: string,
): Promise<Data> => {
    const response = await fetchResponse({ ...request, schema: undefined }, accessToken);
    if (response.status >= HttpStatusCode.MultipleChoices) {
        throw new ApiError(readErrorCode(response), request, response);
    }
    if (isProxyResponse(response)) throw new ApiError('network', request, response);
    if (!request.schema && response.status !== HttpStatusCode.Ok) return undefined as Data;

    const result = request.schema?.safeParse(response.data || null);
    if (!result?.success) throw new ApiError('invalid_response', request, response);
    return result.data;
};
