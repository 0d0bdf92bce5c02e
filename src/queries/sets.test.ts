import { encodeFrames, type SetSummary, toFrameChannels } from '@solemap/core';
import { generateSet } from '@solemap/dev/sets/generate-set';
import { cleanup, renderHook, waitFor } from '@testing-library/react-native';

import { fetchPackedFrames, fetchSet } from '@/api/records';
import { clearUserStorage } from '@/storage';
import { FRAME_CACHE_CAPACITY, hasCachedFrames, writeCachedFrames } from '@/storage/frame-cache';

import * as codec from '../../packages/core/src/frames/codec';
import { createSet } from '../../packages/core/src/testing/records';
import { queryClient } from './client';
import { queryKeys } from './keys';
import { hasPersistedData } from './persistence';
import { applySetsDeletion } from './record-cache';
import { prefetchSet, useFrames } from './sets';
import { QueryProvider } from './testing/query-provider';

jest.mock('@/api/records');

const CHANNELS = toFrameChannels(generateSet({ seed: 1, reps: 1 }).frames);
const PACKED_FRAMES = encodeFrames(CHANNELS);

const renderFrames = (setId: string) =>
    renderHook(useFrames, { wrapper: QueryProvider, initialProps: setId });

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

beforeEach(() => {
    jest.mocked(fetchSet).mockImplementation(async (id) => ({ id }) as SetSummary);
    jest.mocked(fetchPackedFrames).mockResolvedValue(PACKED_FRAMES);
});

afterEach(() => {
    cleanup();
    queryClient.clear();
    clearUserStorage();
});

test('saves nothing of a set that was deleted during its download', async () => {
    const set = createSet('2027-01-07T10:00:00Z');

    prefetchSet(set.id);
    applySetsDeletion('session', [set]);
    await flushPromises();

    expect(fetchPackedFrames).toHaveBeenCalledWith(set.id);
    expect(hasCachedFrames(set.id)).toBe(false);
    expect(hasPersistedData(queryKeys.set(set.id))).toBe(false);
});

test('drops the summary of a set whose frames are evicted', async () => {
    writeCachedFrames('old', new Uint8Array(FRAME_CACHE_CAPACITY * (3 / 4)));
    prefetchSet('old');
    await flushPromises();
    expect(hasPersistedData(queryKeys.set('old'))).toBe(true);

    prefetchSet('new');
    await flushPromises();

    expect(['old', 'new'].filter(hasCachedFrames)).toEqual(['new']);
    expect(hasPersistedData(queryKeys.set('old'))).toBe(false);
});

test('decodes prefetched frames only when a screen reads them', async () => {
    const decodeFrames = jest.spyOn(codec, 'decodeFrames');

    prefetchSet('set');
    await flushPromises();
    expect(hasCachedFrames('set')).toBe(true);
    expect(decodeFrames).not.toHaveBeenCalled();

    const { result, rerender } = renderFrames('set');
    rerender('set');
    expect(result.current.data).toEqual(CHANNELS);
    expect(decodeFrames).toHaveBeenCalledTimes(1);
});

test('has no data for saved frames that fail to decode, and downloads them on Retry', async () => {
    writeCachedFrames('valid', PACKED_FRAMES);
    writeCachedFrames('truncated', PACKED_FRAMES.slice(0, -1));
    const { result, rerender } = renderFrames('valid');
    await waitFor(() => expect(result.current.data).toBeDefined());

    rerender('truncated');
    await waitFor(() => expect(result.current.error?.name).toBe('FrameDecodeError'));
    expect(result.current.data).toBeUndefined();

    result.current.refetch();
    await waitFor(() => expect(result.current.error).toBeNull());
    expect(result.current.data).toEqual(CHANNELS);
});
