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
        body?: SetUpload,
    ): Promise<{ status: number; body: unknown }> => {
        const response = await sendRequest(`/kiosk${path}`, {
            method,
            headers: {
                authorization: `Bearer ${key}`,
                ...(body && { 'content-type': 'application/json' }),
            },
            body: JSON.stringify(body),
            signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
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
