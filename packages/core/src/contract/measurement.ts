import type { FieldError } from './errors';
import type { RepSpan } from './frames';
import type { SetMeasurement } from './kiosk';

const findSpanError = (
    { frames, repBoundaries }: SetMeasurement,
    index: number,
): FieldError | null => {
    const { repIndex, startT, bottomT, endT } = repBoundaries[index];
    const previous: RepSpan | undefined = repBoundaries[index - 1];
    const createError = (field: keyof RepSpan, message: string): FieldError => ({
        path: `repBoundaries.${index}.${field}`,
        message,
    });

    if (!previous && repIndex > 1) return createError('repIndex', 'Must be 0 or 1');
    if (previous && repIndex !== previous.repIndex + 1) {
        return createError('repIndex', `Must be ${previous.repIndex + 1}`);
    }
    if (startT < frames[0].t) return createError('startT', 'Must be >= t of the first frame');
    if (previous && startT < previous.endT) {
        return createError('startT', 'Must be >= endT of the previous span');
    }
    if (endT <= startT) return createError('endT', 'Must be > startT');
    if (bottomT < startT || bottomT > endT) {
        return createError('bottomT', 'Must be between startT and endT');
    }
    if (endT > frames[frames.length - 1].t) {
        return createError('endT', 'Must be <= t of the last frame');
    }
    return null;
};

/** Checks the cross-field rules of a measurement that has passed `setUploadSchema`. */
export const findMeasurementError = (measurement: SetMeasurement): FieldError | null => {
    const { reps, frames, repBoundaries } = measurement;
    if (reps !== repBoundaries.length) {
        return { path: 'reps', message: 'Must equal the length of repBoundaries' };
    }
    for (let index = 1; index < frames.length; index++) {
        if (frames[index].t <= frames[index - 1].t) {
            return { path: `frames.${index}.t`, message: 'Must be > t of the previous frame' };
        }
    }
    for (let index = 0; index < repBoundaries.length; index++) {
        const error = findSpanError(measurement, index);
        if (error) return error;
    }
    return null;
};
