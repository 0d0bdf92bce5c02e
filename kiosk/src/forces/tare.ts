/** 26 kg: more than the heaviest weight plate, and less than the lightest lifter. */
export const MIN_OCCUPIED_N = 255;

const BLOCK_FRAME_COUNT = 10;
/** 1.2 s, which is longer than any jump's flight. */
const WINDOW_BLOCK_COUNT = 6;
/** No jump precedes the first load, so a shorter window is safe until then. */
const INITIAL_WINDOW_BLOCK_COUNT = 2;
/** A hand or a foot that rests on the platform varies by more than this between blocks. */
const MAX_STILL_RANGE_N = 4;

interface Tare {
    /** Each sensor's reading on the empty platform, updated in place. */
    offsetsN: Float64Array;
    /** `untaredN` may hold NaN. `totalN` is the sum after subtracting `offsetsN`. */
    pushFrame: (untaredN: Float64Array, totalN: number) => void;
}

/**
 * Follows the zeros while the load is constant and lighter than a person. Stillness alone never
 * tares, because a person can stand within the noise of the sensors.
 */
export const createTare = (sensorCount: number): Tare => {
    const offsetsN = new Float64Array(sensorCount);
    const sumsN = new Float64Array(sensorCount);
    /** For each sensor, the means of the latest blocks. */
    const windows = Array.from({ length: sensorCount }, (): number[] => []);
    let frameCount = 0;
    let minBlockCount = INITIAL_WINDOW_BLOCK_COUNT;

    const isMoving = (meansN: number[]): boolean =>
        Math.max(...meansN) - Math.min(...meansN) > MAX_STILL_RANGE_N;

    const finishBlock = (): void => {
        const blockCount = Math.min(frameCount / BLOCK_FRAME_COUNT, WINDOW_BLOCK_COUNT);
        windows.forEach((meansN, index) => {
            meansN.push(sumsN[index] / BLOCK_FRAME_COUNT);
            while (meansN.length > blockCount) meansN.shift();
        });
        if (blockCount < minBlockCount || windows.some(isMoving)) return;
        windows.forEach((meansN, index) => {
            // The last block may hold the start of a step.
            let sumN = 0;
            for (let block = 0; block < blockCount - 1; block++) sumN += meansN[block];
            if (Number.isFinite(sumN)) offsetsN[index] = sumN / (blockCount - 1);
        });
    };

    return {
        offsetsN,
        pushFrame: (untaredN, totalN) => {
            if (totalN >= MIN_OCCUPIED_N) {
                frameCount = 0;
                minBlockCount = WINDOW_BLOCK_COUNT;
                return;
            }
            if (frameCount % BLOCK_FRAME_COUNT === 0) sumsN.fill(0);
            for (let index = 0; index < sensorCount; index++) sumsN[index] += untaredN[index];
            if (++frameCount % BLOCK_FRAME_COUNT === 0) finishBlock();
        },
    };
};
