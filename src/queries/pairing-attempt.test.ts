import { act, renderHook } from '@testing-library/react-native';

import { ApiError } from '@/api/errors';
import { createPairing } from '@/api/pairings';

import { queryClient } from './client';
import { usePairingAttempt } from './pairing-attempt';
import { QueryProvider } from './testing/query-provider';

jest.mock('@/api/pairings');
jest.useFakeTimers();

/** Submits a nonce to a server that answers with the error `code`, or not at all. */
const startFailingAttempt = (code = 'network') => {
    const startMs = Date.now();
    const requests: { offsetMs: number; requestId?: string; signal?: AbortSignal }[] = [];
    jest.mocked(createPairing).mockImplementation(async ({ requestId }, signal) => {
        requests.push({ offsetMs: Date.now() - startMs, requestId, signal });
        throw new ApiError(code as never, { method: 'POST', url: '/pairings' });
    });
    const hook = renderHook(() => usePairingAttempt(jest.fn()), { wrapper: QueryProvider });
    act(() => hook.result.current.submitNonce('7KQ2M7KQ2M'));
    return { ...hook, requests };
};

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

afterEach(() => queryClient.clear());

test.each(['network', 'unavailable', 'internal_error'])(
    'retries after 1, 2 and 4 s with one requestId when the error code is %s',
    async (code) => {
        const { result, requests } = startFailingAttempt(code);
        await advanceTime(60_000);

        expect(requests.map((request) => request.offsetMs)).toEqual([0, 1000, 3000, 7000]);
        expect([...new Set(requests.map((request) => request.requestId))]).toEqual([
            expect.any(String),
        ]);
        expect(result.current.status).toBe('failed');
    },
);

test.each([
    ['expired', 'expired'],
    ['rate_limited', 'failed'],
])('does not retry the refusal %s', async (code, expectedStatus) => {
    const { result, requests } = startFailingAttempt(code);
    await advanceTime(10);

    expect(result.current.status).toBe(expectedStatus);
    expect(requests).toHaveLength(1);
});

test('aborts its requests when the screen closes', async () => {
    const { unmount, requests } = startFailingAttempt();
    await advanceTime(10);
    unmount();

    expect(requests[0].signal?.aborted).toBe(true);
});
