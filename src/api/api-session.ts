import { onlineManager } from '@tanstack/react-query';
import { CanceledError } from 'axios';

import { ApiError } from './errors';
import { FailureReporter } from './failure-reporter';
import { type ApiRequest, sendHttpRequest } from './http-client';

/** Owns the state of the calls of one sign-in, or of the time between two. */
export class ApiSession {
    private readonly failureReporter = new FailureReporter();
    private readonly controller = new AbortController();
    private responseCount = 0;

    /** Aborts when the session closes. */
    readonly signal = this.controller.signal;

    /** A late outcome must reach neither the caches nor the crash reports of the next account. */
    close(): void {
        this.controller.abort();
    }

    /** Also reports a failure and updates the online status. */
    async sendRequest<Data = void>(request: ApiRequest<Data>, accessToken?: string): Promise<Data> {
        const initialResponseCount = this.responseCount;
        try {
            const data = await sendHttpRequest(request, accessToken).finally(() =>
                this.throwIfClosed(),
            );
            this.failureReporter.recordSuccess();
            this.recordResponse();
            return data;
        } catch (error) {
            if (!(error instanceof ApiError)) throw error;
            this.failureReporter.reportFailure(error);
            if (error.code !== 'network') this.recordResponse();
            // A call that was sent during an outage can fail after the server has answered another.
            else if (this.responseCount === initialResponseCount) onlineManager.setOnline(false);
            throw error;
        }
    }

    protected throwIfClosed(): void {
        if (this.signal.aborted) throw new CanceledError('The API session is closed');
    }

    private recordResponse(): void {
        this.responseCount += 1;
        onlineManager.setOnline(true);
    }
}
