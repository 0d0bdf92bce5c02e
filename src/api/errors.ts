import { type ErrorCode, errorResponseSchema } from '@solemap/core';
import type { AxiosError } from 'axios';

/** Matches by position, since an id from a deep link can be any text. */
const RECORD_ID_PATTERN = /^(\/(?:sets|sessions|pairings))\/(?!active\/)[^/]+/;

/** `network`: the API sent no response, although a proxy may have sent one. */
export type ApiErrorCode = ErrorCode | 'network';

/** A failed call. It holds no header, body or id, so it is safe in a crash report. */
export class ApiError extends Error {
    override readonly name = 'ApiError';
    readonly code: ApiErrorCode;
    readonly status: number | undefined;
    readonly retryAfterSeconds: number | undefined;

    constructor({ config, response }: AxiosError) {
        const code = parseErrorCode(response?.data);
        const route = `${config?.method?.toUpperCase()} ${config?.url?.replace(RECORD_ID_PATTERN, '$1/:id')}`;
        super(`${route} failed: code=${code} status=${response?.status ?? 'none'}`);
        this.code = code;
        this.status = response?.status;
        this.retryAfterSeconds = Number(response?.headers['retry-after']) || undefined;
    }
}

const parseErrorCode = (body: unknown): ApiErrorCode => {
    try {
        const json =
            body instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(body)) : body;
        return errorResponseSchema.parse(json).code;
    } catch {
        return 'network';
    }
};

export const hasErrorCode = (error: unknown, ...codes: ApiErrorCode[]): boolean =>
    error instanceof ApiError && codes.includes(error.code);

/** Whether the same call may succeed later: a network error, a timeout or a server failure. */
export const isTransientError = (error: unknown): boolean =>
    hasErrorCode(error, 'network', 'unavailable', 'internal_error');

/** For a deletion: a record that is already gone, as after a lost response, counts as deleted. */
export const ignoreNotFound = (error: unknown): void => {
    if (!hasErrorCode(error, 'not_found')) throw error;
};
