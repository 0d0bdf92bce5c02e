/** Scans in either direction. Returns `toIndex` if no earlier index satisfies `isMatch`. */
export const findFirstIndex = (
    fromIndex: number,
    toIndex: number,
    isMatch: (index: number) => boolean,
): number => {
    const step = Math.sign(toIndex - fromIndex);
    let index = fromIndex;
    while (index !== toIndex && !isMatch(index)) index += step;
    return index;
};

/** Both bounds are inclusive, and may come in either order. */
export const findMinIndex = (
    fromIndex: number,
    toIndex: number,
    getValue: (index: number) => number,
): number => {
    let minIndex = fromIndex;
    let minValue = Infinity;
    for (let index = Math.min(fromIndex, toIndex); index <= Math.max(fromIndex, toIndex); index++) {
        const value = getValue(index);
        if (value < minValue) {
            minIndex = index;
            minValue = value;
        }
    }
    return minIndex;
};
