import type { ErrorCode, FieldError } from '@solemap/core';

const ERROR_DEFAULTS: Record<ErrorCode, [statusCode: number, message: string]> = {
    invalid_request: [400, 'The request is malformed'],
    invalid_reset_code: [400, 'resetCode is wrong, expired or already used'],
    unauthorized: [401, 'The Authorization header holds no valid bearer token for this route'],
    invalid_credentials: [401, 'email or password is wrong'],
    invalid_token: [401, 'refreshToken is unknown, expired or revoked'],
    deletion_pending: [403, 'The account awaits erasure; set cancelDeletion to restore it'],
    not_found: [404, 'The resource does not exist'],
    email_taken: [409, 'An account with this email exists'],
    pairing_ended: [409, 'The pairing has ended'],
    not_pt_mode: [409, 'coachNote requires a session whose mode is pt'],
    coach_note_changed: [409, 'The stored coach note differs from baseCoachNote'],
    expired: [410, 'nonce is unknown, expired or already used'],
    payload_too_large: [413, 'The request body exceeds the size limit of this route'],
    rate_limited: [429, 'Too many requests; retry after the delay in Retry-After'],
    internal_error: [500, 'Internal server error'],
    unavailable: [503, 'The service is temporarily unavailable'],
    mail_unavailable: [503, 'Password reset is unavailable: the server has no SMTP_URL'],
};

interface ApiErrorOptions extends ErrorOptions {
    message?: string;
    statusCode?: number;
    fields?: FieldError[];
    retryAfterSeconds?: number;
}

/** A failure whose `code`, `message` and `fields` are sent to the client. */
export class ApiError extends Error {
    readonly code: ErrorCode;
    readonly statusCode: number;
    readonly fields: FieldError[] | undefined;
    readonly retryAfterSeconds: number | undefined;

    constructor(code: ErrorCode, options: ApiErrorOptions = {}) {
        const [statusCode, message] = ERROR_DEFAULTS[code];
        super(options.message ?? message, options);
        this.code = code;
        this.statusCode = options.statusCode ?? statusCode;
        this.fields = options.fields;
        this.retryAfterSeconds = options.retryAfterSeconds;
    }
}

export const createValidationError = (fields: FieldError[]): ApiError =>
    new ApiError('invalid_request', {
        message: fields.map(({ path, message }) => `${path || 'body'}: ${message}`).join('; '),
        fields,
    });

/** Returns `row`, or throws `not_found`. */
export const requireFound = <Row>(row: Row | null | undefined): Row => {
    if (row === null || row === undefined) throw new ApiError('not_found');
    return row;
};
