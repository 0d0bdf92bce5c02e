import { getServices } from '@/services';

import { type ApiError, isTransientError } from './errors';

let isOutageReported = false;
const reportedRefusals = new Set<string>();

export const recordCallSuccess = (): void => {
    isOutageReported = false;
};

/** Reports an outage once, however many calls fail in it, and each kind of refusal once a launch. */
export const reportCallFailure = (error: ApiError): void => {
    if (isTransientError(error)) {
        if (isOutageReported) return;
        isOutageReported = true;
    } else {
        // An expired access token is routine: the call is replayed after a refresh.
        if (error.code === 'unauthorized' || reportedRefusals.has(error.message)) return;
        reportedRefusals.add(error.message);
    }
    getServices().crashReporter.recordError(error);
};
