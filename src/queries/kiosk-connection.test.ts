import type { KioskConnection, Pairing } from '@solemap/core';
import { act, cleanup, renderHook } from '@testing-library/react-native';

import { fetchKioskConnection, updatePairing } from '@/api/pairings';

import { queryClient } from './client';
import { useIsKioskOffline } from './kiosk-connection';
import { savePairing } from './pairing';
import { QueryProvider } from './testing/query-provider';

jest.mock('@/api/pairings');
jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.useFakeTimers();

const PAIRING = { id: 'first', state: 'active', loadKg: 60 } as Pairing;
const ONLINE = { isOnline: true, hasReadPairing: true };
const OFFLINE = { isOnline: false, hasReadPairing: false };

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

const renderIsOffline = async (connection: KioskConnection) => {
    jest.mocked(fetchKioskConnection).mockReset().mockResolvedValue(connection);
    const hook = renderHook(useIsKioskOffline, { wrapper: QueryProvider, initialProps: PAIRING });
    await advanceTime(10);
    return hook;
};

afterEach(() => {
    cleanup();
    queryClient.clear();
});

test("does not carry one pairing's warning over to the next", async () => {
    const { result, rerender } = await renderIsOffline(OFFLINE);
    expect(result.current).toBe(true);

    rerender({ ...PAIRING, id: 'second' });

    expect(result.current).toBe(false);
});

test('keeps the warning when loadKg returns to an earlier value', async () => {
    const { result, rerender } = await renderIsOffline(ONLINE);
    await advanceTime(10_000);
    jest.mocked(fetchKioskConnection).mockResolvedValue(OFFLINE);
    rerender({ ...PAIRING, loadKg: 62.5 });
    await advanceTime(10_000);
    expect(result.current).toBe(true);

    rerender(PAIRING);

    expect(result.current).toBe(true);
});

test('polls every 2 s from a change, even one without a response, until it is read', async () => {
    await renderIsOffline(ONLINE);
    jest.mocked(updatePairing).mockRejectedValue(new Error('PATCH /pairings/:id timed out'));
    jest.mocked(fetchKioskConnection)
        .mockClear()
        .mockResolvedValueOnce({ ...ONLINE, hasReadPairing: false });

    await expect(savePairing(PAIRING.id, { loadKg: 62.5 })).rejects.toThrow('timed out');

    await advanceTime(2100);
    expect(fetchKioskConnection).toHaveBeenCalledTimes(2);
    await advanceTime(15_000);
    expect(fetchKioskConnection).toHaveBeenCalledTimes(3);
});
