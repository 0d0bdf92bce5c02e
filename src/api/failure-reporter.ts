import { getServices } from '@/services';

import { type ApiError, isTransientError } from './errors';

/** Failures this close together are one outage, even if other calls succeed between them. */
const OUTAGE_GAP_MS = 60_000;

/** Reports an outage once, however many calls fail in it, and each distinct 4xx error once. */
export class FailureReporter {
    private outage: { lastFailureAt: number; hasRecovered: boolean } | null = null;
    private readonly reportedMessages = new Set<string>();

    recordSuccess(): void {
        if (this.outage) this.outage.hasRecovered = true;
    }

    reportFailure(error: ApiError): void {
        if (isTransientError(error)) {
            const { outage } = this;
            const isSameOutage =
                outage &&
                (!outage.hasRecovered || Date.now() - outage.lastFailureAt < OUTAGE_GAP_MS);
            this.outage = { lastFailureAt: Date.now(), hasRecovered: false };
            if (isSameOutage) return;
        } else {
            // An expired access token is routine: the call is replayed after a refresh.
            if (error.code === 'unauthorized' || this.reportedMessages.has(error.message)) return;
            this.reportedMessages.add(error.message);
        }
        getServices().crashReporter.recordError(error);
    }
}
