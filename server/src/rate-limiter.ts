import ipaddr from 'ipaddr.js';
import type { RateLimiterAbstract, RateLimiterRes } from 'rate-limiter-flexible';

import { ApiError } from './api-error';
import { hashText } from './secrets';
import { SECOND_MS } from './time';

/** `points` events in `duration` seconds. Limits per address allow for a gym's 300 phones. */
export const RATE_LIMITS = {
    signUpsPerAddress: { points: 1000, duration: 3600 },
    failedLoginsPerEmailAndAddress: { points: 10, duration: 300 },
    failedLoginsPerEmail: { points: 100, duration: 3600 },
    resetRequestsPerEmail: { points: 3, duration: 3600 },
    resetRequestsPerAddress: { points: 600, duration: 3600 },
    resetAttemptsPerAddress: { points: 1500, duration: 3600 },
    refusedNoncesPerUser: { points: 10, duration: 300 },
    shareLinksPerUser: { points: 200, duration: 86_400 },
} as const;

type RateLimitName = keyof typeof RATE_LIMITS;

export interface RateLimiter {
    /** Throws `rate_limited` if `key` has no point left. */
    checkLimit(name: RateLimitName, key: string): Promise<void>;
    /** Counts one event, and throws `rate_limited` if it exceeds the limit. */
    consumePoint(name: RateLimitName, key: string): Promise<void>;
    /** Reverses one `consumePoint`. */
    refundPoint(name: RateLimitName, key: string): Promise<void>;
}

interface CounterOptions {
    keyPrefix: string;
    points: number;
    duration: number;
}

/** Returns what a limit per address counts. An IPv6 client can choose any address of its /64. */
export const getClientAddress = (ip: string): string => {
    if (!ipaddr.IPv6.isValid(ip)) return ip;
    const address = ipaddr.IPv6.parse(ip);
    return address.isIPv4MappedAddress()
        ? address.toIPv4Address().toString()
        : `${new ipaddr.IPv6([...address.parts.slice(0, 4), 0, 0, 0, 0])}/64`;
};

const createLimitError = ({ msBeforeNext }: RateLimiterRes): ApiError =>
    new ApiError('rate_limited', {
        retryAfterSeconds: Math.max(1, Math.ceil(msBeforeNext / SECOND_MS)),
    });

/** Keys are hashed, so the store holds no e-mail or client address. */
export const createRateLimiter = (
    createCounter: (options: CounterOptions) => RateLimiterAbstract,
): RateLimiter => {
    const counters: Partial<Record<RateLimitName, RateLimiterAbstract>> = {};
    const getCounter = (name: RateLimitName): RateLimiterAbstract =>
        (counters[name] ??= createCounter({ keyPrefix: name, ...RATE_LIMITS[name] }));

    return {
        checkLimit: async (name, key) => {
            const usage = await getCounter(name).get(hashText(key));
            if (usage?.remainingPoints === 0 && usage.msBeforeNext > 0) {
                throw createLimitError(usage);
            }
        },
        consumePoint: async (name, key) => {
            const usage = await getCounter(name).penalty(hashText(key));
            if (usage.consumedPoints > RATE_LIMITS[name].points) throw createLimitError(usage);
        },
        refundPoint: async (name, key) => {
            await getCounter(name).reward(hashText(key));
        },
    };
};
