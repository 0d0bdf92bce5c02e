import type { IncomingHttpHeaders } from 'node:http';

import { MAX_UPLOAD_BYTES } from '@solemap/core';
import type { onRequestHookHandler } from 'fastify';

import { ApiError } from '../../api-error';

const MAX_BUFFERED_BYTES_PER_KIOSK = 16 * MAX_UPLOAD_BYTES;
const MAX_DEFLATE_RATIO = 1032;

const getMaxBodyBytes = (headers: IncomingHttpHeaders): number => {
    const declaredBytes = Number(headers['content-length']) || MAX_UPLOAD_BYTES;
    const ratio = headers['content-encoding'] ? MAX_DEFLATE_RATIO : 1;
    return Math.min(declaredBytes * ratio, MAX_UPLOAD_BYTES);
};

/** Bounds the bodies that one kiosk has in flight, and so its part of the shared budget's queue. */
export const createBufferLimitHook = (): onRequestHookHandler => {
    const reservedBytes = new Map<string, number>();
    const getReservedBytes = (kioskId: string): number => reservedBytes.get(kioskId) ?? 0;

    return ({ kioskId, headers }, reply, done) => {
        // The client left during authentication, so no `close` event would release a reservation.
        if (reply.raw.closed) return done(new ApiError('invalid_request'));

        const bodyBytes = getMaxBodyBytes(headers);
        if (getReservedBytes(kioskId) + bodyBytes > MAX_BUFFERED_BYTES_PER_KIOSK) {
            return done(new ApiError('rate_limited', { retryAfterSeconds: 1 }));
        }
        reservedBytes.set(kioskId, getReservedBytes(kioskId) + bodyBytes);
        reply.raw.once('close', () =>
            reservedBytes.set(kioskId, getReservedBytes(kioskId) - bodyBytes),
        );
        done();
    };
};
