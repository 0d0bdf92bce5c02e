import { encodeFrames, type SetSummary, toFrameChannels } from '@solemap/core';
import { generateSet } from '@solemap/dev/sets/generate-set';

import { fetchPackedFrames, fetchSet } from '@/api/records';
import { clearUserStorage } from '@/storage';
import { FRAME_CACHE_CAPACITY, hasCachedFrames, writeCachedFrames } from '@/storage/frame-cache';

import { createSet } from '../../packages/core/src/testing/records';
import { queryClient } from './client';
import { queryKeys } from './keys';
import { readPersistedData } from './persistence';
import { applySetsDeletion } from './record-cache';
import { prefetchSet } from './sets';

jest.mock('@/api/records');

const PACKED_FRAMES = encodeFrames(toFrameChannels(generateSet({ seed: 1, reps: 1 }).frames));

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

beforeEach(() => {
    jest.mocked(fetchSet).mockImplementation(async (id) => ({ id }) as SetSummary);
    jest.mocked(fetchPackedFrames).mockResolvedValue(PACKED_FRAMES);
});

afterEach(() => {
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
    expect(readPersistedData(queryKeys.set(set.id))).toBeUndefined();
});

test('drops the summary of a set whose frames are evicted', async () => {
    writeCachedFrames('old', new Uint8Array(FRAME_CACHE_CAPACITY * (3 / 4)));
    prefetchSet('old');
    await flushPromises();
    expect(readPersistedData(queryKeys.set('old'))).toEqual({ id: 'old' });

    prefetchSet('new');
    await flushPromises();

    expect(['old', 'new'].filter(hasCachedFrames)).toEqual(['new']);
    expect(readPersistedData(queryKeys.set('old'))).toBeUndefined();
});
