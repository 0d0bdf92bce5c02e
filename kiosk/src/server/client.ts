import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import {
    type ErrorCode,
    type ErrorResponse,
    errorResponseSchema,
    type KioskHealth,
    type KioskNonce,
    kioskNonceSchema,
    type KioskStatus,
    kioskStatusSchema,
    type SetUpload,
    type UploadReceipt,
    uploadReceiptSchema,
} from '@solemap/core';

import type { Transport } from './transport';

const REQUEST_TIMEOUT_MS = 10_000;
/** The server's own limit. A long set on slow Wi-Fi needs far more than `REQUEST_TIMEOUT_MS`. */
const UPLOAD_TIMEOUT_MS = 300_000;
const JSON_HEADERS = { 'content-type': 'application/json' };

/** Any other answer is retried, such as a proxy's own 404 or the 401 around a key rotation. */
const FINAL_ERROR_CODES: ErrorCode[] = [
    'invalid_request',
    'not_found',
    'pairing_ended',
    'payload_too_large',
];

export class ResponseError extends Error {
    readonly status: number;
    readonly retryAfterMs: number;

    /** `body` is undefined if something other than the server answered. */
    constructor(
        route: string,
        response: Response,
        readonly body: ErrorResponse | undefined,
    ) {
        super(`${route} answered ${response.status}${body ? `: ${body.message}` : ''}`);
        this.status = response.status;
        this.retryAfterMs = Number(response.headers.get('retry-after')) * 1000 || 0;
    }
}

/** The server's final answer to an upload. */
export interface UploadResponse {
    status: number;
    body: UploadReceipt | ErrorResponse;
}

/** Rethrows `error` unless repeating its request would be refused again. */
const requireRefusal = (error: unknown): UploadResponse => {
    if (
        error instanceof ResponseError &&
        error.body &&
        FINAL_ERROR_CODES.includes(error.body.code)
    ) {
        return { status: error.status, body: error.body };
    }
    throw error;
};

/** The public kiosk routes. A method rejects if its request may succeed later. */
export class KioskClient {
    isClosed = false;
    private readonly openRequests = new Set<AbortController>();

    constructor(private readonly transport: Transport) {}

    async createNonce(): Promise<KioskNonce> {
        return kioskNonceSchema.parse((await this.callRoute('POST', '/kiosk/nonces')).body);
    }

    async getStatus(): Promise<KioskStatus> {
        const status = kioskStatusSchema.safeParse(
            (await this.callRoute('GET', '/kiosk/pairing')).body,
        );
        if (!status.success) {
            throw new Error('GET /kiosk/pairing was not answered by a Solemap server');
        }
        return status.data;
    }

    async sendHeartbeat(pairingId: string): Promise<void> {
        await this.callRoute('POST', `/kiosk/pairings/${pairingId}/heartbeat`).catch(
            requireRefusal,
        );
    }

    async endPairing(pairingId: string, endedAt: string): Promise<void> {
        const path = `/kiosk/pairings/${pairingId}?${new URLSearchParams({ endedAt })}`;
        await this.callRoute('DELETE', path).catch(requireRefusal);
    }

    async reportHealth(health: KioskHealth): Promise<void> {
        const init = { headers: JSON_HEADERS, body: JSON.stringify(health) };
        await this.callRoute('PUT', '/kiosk/health', init).catch(requireRefusal);
    }

    async uploadSet(upload: SetUpload): Promise<UploadResponse> {
        const init = {
            headers: { ...JSON_HEADERS, 'content-encoding': 'gzip' },
            body: await promisify(gzip)(JSON.stringify(upload)),
        };
        return this.callRoute('POST', '/kiosk/sets', init, UPLOAD_TIMEOUT_MS).then(
            ({ status, body }) => ({ status, body: uploadReceiptSchema.parse(body) }),
            requireRefusal,
        );
    }

    /** Fails every open and later request. */
    close(): void {
        this.isClosed = true;
        for (const request of this.openRequests) request.abort();
    }

    private async callRoute(
        method: string,
        path: string,
        init: Parameters<Transport['sendRequest']>[1] = {},
        timeoutMs = REQUEST_TIMEOUT_MS,
    ): Promise<{ status: number; body: unknown }> {
        if (this.isClosed) throw new Error('The kiosk is stopping');
        const route = `${method} ${path}`;
        const request = new AbortController();
        const timer = setTimeout(
            () => request.abort(new Error(`${route} timed out after ${timeoutMs} ms`)),
            timeoutMs,
        );
        this.openRequests.add(request);
        try {
            const response = await this.transport.sendRequest(path, {
                ...init,
                method,
                signal: request.signal,
            });
            const body: unknown = await response.json().catch(() => null);
            if (response.ok) return { status: response.status, body };
            throw new ResponseError(route, response, errorResponseSchema.safeParse(body).data);
        } finally {
            clearTimeout(timer);
            this.openRequests.delete(request);
        }
    }
}
