import { frameStorage } from '.';
import {
    FRAME_CACHE_CAPACITY,
    hasCachedFrames,
    readCachedFrames,
    removeCachedFrames,
    writeCachedFrames,
} from './frame-cache';

/** Four of these fill the cache exactly, since base64 takes 4 characters for 3 bytes. */
const QUARTER_FRAMES = new Uint8Array((FRAME_CACHE_CAPACITY / 4) * (3 / 4));

const fillCache = () => ['a', 'b', 'c', 'd'].flatMap((id) => writeCachedFrames(id, QUARTER_FRAMES));

afterEach(() => frameStorage.clearAll());

test('returns the bytes that were written', () => {
    writeCachedFrames('a', Uint8Array.of(1, 0, 255, 128));

    expect(readCachedFrames('a')).toEqual(Uint8Array.of(1, 0, 255, 128));
    expect(readCachedFrames('b')).toBeUndefined();
});

test('evicts the least recently used set to stay within its capacity', () => {
    expect(fillCache()).toEqual([]);
    readCachedFrames('a');

    expect(writeCachedFrames('e', Uint8Array.of(1))).toEqual(['b']);
    expect(['a', 'b', 'c', 'd', 'e'].filter(hasCachedFrames)).toEqual(['a', 'c', 'd', 'e']);
});

test('evicts as many sets as a long one needs', () => {
    fillCache();

    expect(writeCachedFrames('e', new Uint8Array(QUARTER_FRAMES.length + 1))).toEqual(['a', 'b']);
});

test('counts a rewritten set once, and frees the space of a removed one', () => {
    fillCache();
    expect(writeCachedFrames('a', QUARTER_FRAMES)).toEqual([]);

    removeCachedFrames('c');

    expect(hasCachedFrames('c')).toBe(false);
    expect(writeCachedFrames('e', QUARTER_FRAMES)).toEqual([]);
});
