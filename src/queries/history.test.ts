import { listMonthKeys } from '@solemap/core';
import { cleanup, renderHook, waitFor } from '@testing-library/react-native';

import { queryClient } from './client';
import { useHistory } from './history';
import { queryKeys } from './keys';
import { QueryProvider } from './testing/query-provider';

const YEAR = { firstDay: '2026-01-01', lastDay: '2026-12-31' };

const cacheMonth = (monthKey: string, loadKg: number) =>
    queryClient.setQueryData(queryKeys.month(monthKey), [
        { id: monthKey, sets: [{ recordedAt: `${monthKey}-15T12:00:00Z`, loadKg, reps: 5 }] },
    ]);

/** Renders a cached year. `listReadInstants` returns the sets that were read after that render. */
const renderYear = () => {
    listMonthKeys(YEAR.firstDay, YEAR.lastDay).forEach((monthKey) => cacheMonth(monthKey, 60));
    const hook = renderHook(() => useHistory({ ...YEAR }), { wrapper: QueryProvider });
    const parseDate = jest.spyOn(Date, 'parse');
    const listReadInstants = () =>
        parseDate.mock.calls.flat().filter((instant) => instant.includes('-15T'));
    return { ...hook, listReadInstants };
};

afterEach(() => {
    cleanup();
    queryClient.clear();
    jest.restoreAllMocks();
});

test('a render with a year loaded reads no set and returns the same result', () => {
    const { result, rerender, listReadInstants } = renderYear();
    const firstResult = result.current;

    rerender({});

    expect(firstResult.data).toHaveLength(12);
    expect(result.current).toBe(firstResult);
    expect(listReadInstants()).toEqual([]);
});

test('a change to one month reads only the sets of that month', async () => {
    const { result, listReadInstants } = renderYear();

    cacheMonth('2026-12', 80);

    await waitFor(() => expect(result.current.data?.[0].totalVolumeKg).toBe(400));
    expect(listReadInstants()).toEqual(['2026-12-15T12:00:00Z']);
});
