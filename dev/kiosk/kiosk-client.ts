import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import {
    type ErrorResponse,
    type KioskNonce,
    kioskNonceSchema,
    type KioskStatus,
    kioskStatusSchema,
    type SetUpload,
    type UploadReceipt,
} from '@solemap/core';

const REQUEST_TIMEOUT_MS = 15_000;
/** The server's own limit. A long set on slow Wi-Fi needs far more than `REQUEST_TIMEOUT_MS`. */
const UPLOAD_TIMEOUT_MS = 300_000;

export interface UploadResponse {
    status: number;
    body: UploadReceipt | ErrorResponse;
}

/** The public kiosk routes. Every method rejects after a network error or a timeout. */
export interface KioskClient {
    createNonce: () => Promise<KioskNonce>;
    getStatus: () => Promise<KioskStatus>;
    sendHeartbeat: (pairingId: string) => Promise<unknown>;
    endPairing: (pairingId: string) => Promise<unknown>;
    uploadSet: (upload: SetUpload) => Promise<UploadResponse>;
}

export interface KioskClientOptions {
    key: string;
    /** `fetch`, with `path` resolved against the server's address. */
    sendRequest: (path: string, init: RequestInit) => Promise<Response>;
}

export const createKioskClient = ({ key, sendRequest }: KioskClientOptions): KioskClient => {
    const callRoute = async (
        method: string,
        path: string,
        upload?: SetUpload,
    ): Promise<{ status: number; body: unknown }> => {
        const response = await sendRequest(`/kiosk${path}`, {
            method,
            headers: {
                authorization: `Bearer ${key}`,
                ...(upload && { 'content-type': 'application/json', 'content-encoding': 'gzip' }),
            },
            body: upload && (await promisify(gzip)(JSON.stringify(upload))),
            signal: AbortSignal.timeout(upload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS),
        });
        return {
            status: response.status,
            body: response.status === 204 ? null : await response.json(),
        };
    };
    return {
        createNonce: async () => kioskNonceSchema.parse((await callRoute('POST', '/nonces')).body),
        getStatus: async () => kioskStatusSchema.parse((await callRoute('GET', '/pairing')).body),
        sendHeartbeat: (pairingId) => callRoute('POST', `/pairings/${pairingId}/heartbeat`),
        endPairing: (pairingId) => callRoute('DELETE', `/pairings/${pairingId}`),
        uploadSet: (upload) => callRoute('POST', '/sets', upload) as Promise<UploadResponse>,
    };
};
