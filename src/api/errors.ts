import { type ErrorCode, errorCodeSchema } from '@solemap/core';
import { type AxiosResponse, HttpStatusCode } from 'axios';
import * as z from 'zod';

/** Matches by position, since an id from a deep link can be any text. */
const RECORD_ID_PATTERN =
    /^(\/(?:sets|sessions|pairings|tags|unconfirmed-sets))\/(?!active\/)[^/]+/;

/**
 * - `network`: the API sent no response, although a proxy may have sent one.
 * - `invalid_response`: a successful response does not match its schema.
 * - `refused`: a 4xx response has a code that this version does not know.
 */
export type ApiErrorCode = ErrorCode | 'network' | 'invalid_response' | 'refused';

/** A failed call. It holds no header, body or id, so it is safe in a crash report. */
export class ApiError extends Error {
    override readonly name = 'ApiError';
    readonly code: ApiErrorCode;
    readonly status: number | undefined;
    readonly retryAfterSeconds: number | undefined;

    constructor(
        code: ApiErrorCode,
        { method, url }: { method: string; url: string },
        response?: AxiosResponse,
    ) {
        const route = `${method} ${url.replace(RECORD_ID_PATTERN, '$1/:id')}`;
        super(`${route} failed: code=${code} status=${response?.status ?? 'none'}`);
        this.code = code;
        this.status = response?.status;
        this.retryAfterSeconds = Number(response?.headers['retry-after']) || undefined;
    }
}

const errorBodySchema = z.object({ code: z.string() });

const getFallbackCode = (status: number): ApiErrorCode => {
    if (status >= HttpStatusCode.InternalServerError) return 'unavailable';
    if (status === HttpStatusCode.Unauthorized) return 'unauthorized';
    return status === HttpStatusCode.TooManyRequests ? 'rate_limited' : 'refused';
};

/** A code that a newer server has added is classified by its status. */
export const readErrorCode = ({ status, data }: AxiosResponse): ApiErrorCode => {
    try {
        const body = data.byteLength ? JSON.parse(new TextDecoder().decode(data)) : data;
        const { code } = errorBodySchema.parse(body);
        return errorCodeSchema.safeParse(code).data ?? getFallbackCode(status);
    } catch {
        return 'network';
    }
};

export const hasErrorCode = (error: unknown, ...codes: ApiErrorCode[]): boolean =>
    error instanceof ApiError && codes.includes(error.code);

/** Whether the same call may succeed later: a network error, a timeout or a server failure. */
export const isTransientError = (error: unknown): boolean =>
    hasErrorCode(error, 'network', 'invalid_response', 'unavailable', 'internal_error');

/** For a deletion: a record that is already gone, as after a lost response, counts as deleted. */
export const ignoreNotFound = (error: unknown): void => {
    if (!hasErrorCode(error, 'not_found')) throw error;
};
