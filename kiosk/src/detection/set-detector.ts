import type { SetDetector, SetDetectorOptions } from './types';

export const createSetDetector = (_options: SetDetectorOptions): SetDetector => ({
    pushSample: () => {},
    finishSet: () => {},
});
