import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { ChangeNotifier } from '../../change-notifier';

const RELEASE_INTERVAL_MS = 1000;
const TIMEOUT_RESOLUTION_MS = 100;

/**
 * A poll that repeats one which just timed out most likely finds no change either. Such polls are
 * held and released together, so that their token and pairing lookups share two queries. A change
 * releases its user's poll at once, and every poll still runs every check.
 */
interface IdlePolls {
    /** Holds the repeats of `request` until the next release. */
    markIdle(request: FastifyRequest): void;
    /** Returns `undefined` if `request` is not held. */
    getRelease(request: FastifyRequest): Promise<void> | undefined;
    /** Releases every poll, and holds no later one. */
    stopHolding(): void;
}

const getRequestKey = ({ url, headers }: FastifyRequest): string =>
    `${url} ${headers.authorization}`;

export const createIdlePolls = ({ subscribeToChanges }: ChangeNotifier): IdlePolls => {
    const releases = new Map<string, Promise<void>>();
    const releaseCallbacks: (() => void)[] = [];
    let timer: NodeJS.Timeout | undefined;
    let isStopped = false;

    const releaseAll = (): void => {
        clearTimeout(timer);
        releases.clear();
        for (const callback of releaseCallbacks.splice(0)) callback();
    };

    return {
        markIdle: (request) => {
            if (isStopped) return;
            if (releases.size === 0) timer = setTimeout(releaseAll, RELEASE_INTERVAL_MS);
            const release = new Promise<void>((resolve) => {
                const unsubscribe = subscribeToChanges(request.principal.userId, resolve);
                releaseCallbacks.push(unsubscribe, resolve);
            });
            releases.set(getRequestKey(request), release);
        },
        getRelease: (request) => releases.get(getRequestKey(request)),
        stopHolding: () => {
            isStopped = true;
            releaseAll();
        },
    };
};

/** Call it before `requireUser`, whose lookup it defers. */
export const holdIdlePolls = (scope: FastifyInstance, idlePolls: IdlePolls): void => {
    scope.addHook('onRequest', (request, _reply, done) => {
        const release = idlePolls.getRelease(request);
        if (release) void release.then(() => done());
        else done();
    });
    scope.addHook('preClose', async () => idlePolls.stopHolding());
};

/** Rounds `elapsedMs`, so that polls which were released together wake the process together. */
export const getRemainingTimeoutMs = (timeoutMs: number, elapsedMs: number): number =>
    Math.max(0, timeoutMs - Math.round(elapsedMs / TIMEOUT_RESOLUTION_MS) * TIMEOUT_RESOLUTION_MS);
