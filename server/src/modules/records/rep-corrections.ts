import { analyzeSet, toSetOverview, type UpdateSetRequest } from '@solemap/core';

import { createValidationError, requireFound } from '../../api-error';
import { OVERVIEW_VERSION, type SetContent, type SetRow } from '../../db/schema';
import { decompressFrames } from './compressed-frames';
import type { SetRepository } from './set-repository';

/** Returns the columns of `set` that follow from the excluded and missed reps of `request`. */
export const deriveRepColumns = async (
    sets: SetRepository,
    set: SetRow,
    request: UpdateSetRequest,
): Promise<Partial<SetContent>> => {
    const { excludedRepIndexes = set.excludedRepIndexes, missedRepCount = set.missedRepCount } =
        request;
    const detectedRepCount = set.repBoundaries.length;
    if (excludedRepIndexes.some((repIndex) => repIndex > detectedRepCount)) {
        throw createValidationError([
            { path: 'excludedRepIndexes', message: `Must hold only 1 to ${detectedRepCount}` },
        ]);
    }
    const reps = detectedRepCount - excludedRepIndexes.length + missedRepCount;
    if (!request.excludedRepIndexes) return { reps };

    const channels = decompressFrames(
        requireFound(await sets.findCompressedFrames(set.userId, set.id)),
    );
    const analysis = analyzeSet(channels, set.repBoundaries, { ...set, excludedRepIndexes });
    return { reps, analysis, overview: toSetOverview(analysis), overviewVersion: OVERVIEW_VERSION };
};
