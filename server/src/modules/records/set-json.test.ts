import { toFrameChannels, toFrames } from '@solemap/core';
import { expect, it } from 'vitest';

import { generateSet } from '../../../../dev/sets/generate-set';
import { iterateSetJson } from './set-json';

it.each([2, 499, 500, 501, 1000, 1234])(
    'serializes %i frames as JSON.stringify does',
    (frameCount) => {
        const { frames } = generateSet({ seed: 1, durationMs: 30_000 });
        const channels = toFrameChannels(frames.slice(0, frameCount));
        const set = { loadKg: 60, analysis: { flags: [] } };

        expect([...iterateSetJson(set, channels)].join('')).toBe(
            JSON.stringify({ ...set, frames: toFrames(channels) }),
        );
    },
);
