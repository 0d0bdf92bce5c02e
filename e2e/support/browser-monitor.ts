import type { BrowserContext, ConsoleMessage } from '@playwright/test';

type RequestFailure = number | 'network';

const RESOURCE_ERROR_PATTERN =
    /^Failed to load resource: (?:net::ERR_|.* status of (\d+))|^WebSocket connection to .* failed/;

/** Collects console errors, uncaught errors and requests to other hosts. */
export class BrowserMonitor {
    readonly errors: string[] = [];
    private readonly allowedOrigins = new Set<string>();
    private readonly allowedFailures = new Set<RequestFailure>();

    constructor(context: BrowserContext) {
        context.on('console', (message) => this.checkConsoleMessage(message));
        context.on('request', (request) => this.checkRequestUrl(new URL(request.url())));
        context.on('weberror', (webError) => {
            const error = webError.error();
            this.errors.push(`Uncaught error: ${error.stack || error.message}`);
        });
    }

    allowOrigin(url: string): void {
        this.allowedOrigins.add(new URL(url).origin);
    }

    /** From now on, accepts Chromium's console line for these HTTP statuses or network errors. */
    allowFailures(...failures: RequestFailure[]): void {
        for (const failure of failures) this.allowedFailures.add(failure);
    }

    private checkConsoleMessage(message: ConsoleMessage): void {
        if (message.type() !== 'error') return;
        const match = RESOURCE_ERROR_PATTERN.exec(message.text());
        if (match && this.allowedFailures.has(match[1] ? Number(match[1]) : 'network')) return;
        this.errors.push(`Console error: ${message.text()} (${message.location().url})`);
    }

    private checkRequestUrl(url: URL): void {
        if (url.protocol.startsWith('http') && !this.allowedOrigins.has(url.origin)) {
            this.errors.push(`Request to another host: ${url.href}`);
        }
    }
}
