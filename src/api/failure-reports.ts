import { getServices } from '@/services';

import { type ApiError, isTransientError } from './errors';

/** Failures this close together are one outage, even if other calls succeed between them. */
const OUTAGE_GAP_MS = 60_000;

let outage: { lastFailureAt: number; hasRecovered: boolean } | null = null;
const reportedClientErrors = new Set<string>();

export const resetFailureReports = (): void => {
    outage = null;
    reportedClientErrors.clear();
};

export const recordCallSuccess = (): void => {
    if (outage) outage.hasRecovered = true;
};

/** Reports an outage once, however many calls fail in it, and each distinct 4xx error once. */
export const reportCallFailure = (error: ApiError): void => {
    if (isTransientError(error)) {
        const isSameOutage =
            outage && (!outage.hasRecovered || Date.now() - outage.lastFailureAt < OUTAGE_GAP_MS);
        outage = { lastFailureAt: Date.now(), hasRecovered: false };
        if (isSameOutage) return;
    } else {
        // An expired access token is routine: the call is replayed after a refresh.
        if (error.code === 'unauthorized' || reportedClientErrors.has(error.message)) return;
        reportedClientErrors.add(error.message);
    }
    getServices().crashReporter.recordError(error);
};
