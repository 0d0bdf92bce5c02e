import { Transform } from 'node:stream';

import { MAX_UPLOAD_BYTES } from '@solemap/core';
import type { FastifyRequest, preParsingHookHandler } from 'fastify';

import { ApiError } from '../api-error';

/** The sum of the estimated sizes of the bodies that are admitted at once. */
const MAX_RESERVED_BYTES = 2 * MAX_UPLOAD_BYTES;
/** The sum of the decompressed bytes that were received and are not yet answered. */
const MAX_RECEIVED_BYTES = 4 * MAX_UPLOAD_BYTES;
const RESERVATION_TIMEOUT_MS = 1000;
/** A body is stalled once it has not grown by `PROGRESS_STEP_BYTES` for this long. */
const STALL_TIMEOUT_MS = 1000;
const PROGRESS_STEP_BYTES = 16 * 1024;
const TYPICAL_GZIP_RATIO = 8;
const CHUNKED_BODY_ESTIMATE_BYTES = MAX_UPLOAD_BYTES / 8;

interface Body {
    estimatedBytes: number;
    reservedBytes: number;
    receivedBytes: number;
    lastProgress: { receivedBytes: number; timeMs: number };
    isComplete: boolean;
    startReading(): void;
    abortReading(): void;
}

const estimateBodyBytes = ({ headers }: FastifyRequest): number => {
    const ratio = headers['content-encoding'] === 'gzip' ? TYPICAL_GZIP_RATIO : 1;
    const declaredBytes = Number(headers['content-length']) * ratio;
    return Math.min(declaredBytes || CHUNKED_BODY_ESTIMATE_BYTES, MAX_UPLOAD_BYTES);
};

/** A stalled body is aborted first, then the one that is furthest from its estimated end. */
const getAbortPriority = ({ estimatedBytes, receivedBytes, lastProgress }: Body): number =>
    performance.now() - lastProgress.timeMs > STALL_TIMEOUT_MS
        ? MAX_UPLOAD_BYTES + receivedBytes
        : Math.abs(estimatedBytes - receivedBytes);

/**
 * A body stays in its socket until its estimated size can be reserved, smallest first. A slow one
 * cannot starve the others: its reservation times out, and it is aborted if the bytes that it has
 * sent are needed.
 */
class BodyBudget {
    private readonly queuedBodies: Body[] = [];
    /** Oldest first, each with the timer of its reservation. */
    private readonly admittedBodies = new Map<Body, NodeJS.Timeout>();
    private reservedBytes = 0;
    private receivedBytes = 0;

    enqueueBody(body: Body): void {
        const index = this.queuedBodies.findLastIndex(
            ({ estimatedBytes }) => estimatedBytes <= body.estimatedBytes,
        );
        this.queuedBodies.splice(index + 1, 0, body);
        this.admitBodies();
    }

    addReceivedBytes(body: Body, byteCount: number): void {
        if (!this.admittedBodies.has(body)) return;
        body.receivedBytes += byteCount;
        this.receivedBytes += byteCount;
        if (body.receivedBytes - body.lastProgress.receivedBytes >= PROGRESS_STEP_BYTES) {
            body.lastProgress = { receivedBytes: body.receivedBytes, timeMs: performance.now() };
        }
        while (this.receivedBytes > MAX_RECEIVED_BYTES) {
            const abortedBody = [...this.admittedBodies.keys()]
                .filter(({ isComplete, receivedBytes }) => !isComplete && receivedBytes > 0)
                .reduce((first, second) =>
                    getAbortPriority(second) > getAbortPriority(first) ? second : first,
                );
            abortedBody.abortReading();
            this.releaseBody(abortedBody);
        }
    }

    releaseBody(body: Body): void {
        const index = this.queuedBodies.indexOf(body);
        if (index >= 0) this.queuedBodies.splice(index, 1);
        clearTimeout(this.admittedBodies.get(body));
        if (!this.admittedBodies.delete(body)) return;
        this.receivedBytes -= body.receivedBytes;
        this.resizeReservation(body, 0);
    }

    private resizeReservation(body: Body, reservedBytes: number): void {
        this.reservedBytes += reservedBytes - body.reservedBytes;
        body.reservedBytes = reservedBytes;
        this.admitBodies();
    }

    private admitBodies(): void {
        while (this.queuedBodies.length > 0) {
            const [body] = this.queuedBodies;
            if (this.reservedBytes + body.estimatedBytes > MAX_RESERVED_BYTES) return;
            this.queuedBodies.shift();
            body.reservedBytes = body.estimatedBytes;
            this.reservedBytes += body.reservedBytes;
            const expireReservation = (): void =>
                this.resizeReservation(body, body.isComplete ? body.receivedBytes : 0);
            this.admittedBodies.set(body, setTimeout(expireReservation, RESERVATION_TIMEOUT_MS));
            body.startReading();
        }
    }
}

/** Bounds the memory of all bodies of a route on this instance. It runs after decompression. */
export const createBodyBudgetHook = (): preParsingHookHandler => {
    const budget = new BodyBudget();

    return (request, reply, payload, done) => {
        const meter = new Transform({
            transform: (chunk: Buffer, _encoding, callback) => {
                budget.addReceivedBytes(body, chunk.length);
                callback(null, chunk);
            },
            flush: (callback) => {
                body.isComplete = true;
                // Fastify compares it with Content-Length.
                Object.assign(meter, { receivedEncodedLength: payload.receivedEncodedLength });
                callback();
            },
        });
        const body: Body = {
            estimatedBytes: estimateBodyBytes(request),
            reservedBytes: 0,
            receivedBytes: 0,
            lastProgress: { receivedBytes: -Infinity, timeMs: 0 },
            isComplete: false,
            startReading: () => payload.pipe(meter),
            abortReading: () =>
                meter.destroy(
                    new ApiError('rate_limited', {
                        message: 'The body arrived too slowly while other uploads needed memory',
                        retryAfterSeconds: 1,
                    }),
                ),
        };

        payload.on('error', (error) => meter.destroy(error));
        // Fastify removes its own listener once it has refused the body.
        meter.on('error', () => {});
        reply.raw.once('close', () => {
            budget.releaseBody(body);
            // Discards the rest of a refused body, so that its sender gets to read the response.
            payload.unpipe(meter).resume();
        });
        done(null, meter);
        budget.enqueueBody(body);
    };
};
