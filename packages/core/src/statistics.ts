export const sumValues = (values: readonly number[]): number =>
    values.reduce((sum, value) => sum + value, 0);

export const getMean = (values: readonly number[]): number => sumValues(values) / values.length;

export const clampValue = (value: number, min: number, max: number): number => {
    'worklet';
    return Math.min(max, Math.max(min, value));
};

/** Interpolates linearly between the order statistics of `values`, which must not be empty. */
export const getQuantile = (values: readonly number[], probability: number): number => {
    const sortedValues = [...values].sort((first, second) => first - second);
    const position = (sortedValues.length - 1) * probability;
    const lower = sortedValues[Math.floor(position)];
    return lower + (sortedValues[Math.ceil(position)] - lower) * (position % 1);
};

/** Student's t distribution, by the finite series that exists for integer `degreesOfFreedom`. */
export const getTwoSidedPValue = (tStatistic: number, degreesOfFreedom: number): number => {
    const angle = Math.atan(Math.abs(tStatistic) / Math.sqrt(degreesOfFreedom));
    const cosine = Math.cos(angle);
    const isOdd = degreesOfFreedom % 2 === 1;
    let series = 0;
    let term = isOdd ? cosine : 1;
    for (let power = isOdd ? 1 : 0; power <= degreesOfFreedom - 2; power += 2) {
        series += term;
        term *= (cosine * cosine * (power + 1)) / (power + 2);
    }
    series *= Math.sin(angle);
    return Math.max(0, 1 - (isOdd ? (2 / Math.PI) * (angle + series) : series));
};

interface LineFit {
    slope: number;
    /** Absolute; infinite when the points lie exactly on a sloping line. */
    tStatistic: number;
    pValue: number;
}

/** Fits a least-squares line to at least 3 points and tests its slope against 0. */
export const fitLine = (xs: readonly number[], ys: readonly number[]): LineFit => {
    const meanX = getMean(xs);
    const meanY = getMean(ys);
    const squareSumX = sumValues(xs.map((x) => (x - meanX) ** 2));
    const slope = sumValues(xs.map((x, index) => (x - meanX) * (ys[index] - meanY))) / squareSumX;
    const residualSquareSum = sumValues(
        xs.map((x, index) => (ys[index] - meanY - slope * (x - meanX)) ** 2),
    );
    const degreesOfFreedom = xs.length - 2;
    const standardError = Math.sqrt(residualSquareSum / degreesOfFreedom / squareSumX);
    const tStatistic = slope === 0 ? 0 : Math.abs(slope) / standardError;
    return { slope, tStatistic, pValue: getTwoSidedPValue(tStatistic, degreesOfFreedom) };
};
