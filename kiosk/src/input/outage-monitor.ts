import type { SensorEvent } from './sensor';

const SILENCE_TIMEOUT_MS = 2000;

export interface OutageMonitor {
    reportData: (chunk: Uint8Array) => void;
    reportConnected: () => void;
    reportDisconnected: (message: string) => void;
    stop: () => void;
}

/** Forwards a sensor's data, detects silence, and reports each outage once. */
export const createOutageMonitor = (
    inputName: string,
    onEvent: (event: SensorEvent) => void,
): OutageMonitor => {
    let currentReason: 'disconnected' | 'silent' | null = null;
    let silenceTimer: NodeJS.Timeout | undefined;

    const reportOutage = (reason: 'disconnected' | 'silent', message: string): void => {
        if (reason === currentReason) return;
        currentReason = reason;
        onEvent({ type: 'interrupted', reason, message });
    };
    const stop = (): void => clearTimeout(silenceTimer);
    const restartTimer = (): void => {
        stop();
        silenceTimer = setTimeout(
            () => reportOutage('silent', `No data from ${inputName} for ${SILENCE_TIMEOUT_MS} ms`),
            SILENCE_TIMEOUT_MS,
        );
    };

    return {
        reportData: (chunk) => {
            currentReason = null;
            restartTimer();
            onEvent({ type: 'data', chunk });
        },
        reportConnected: restartTimer,
        reportDisconnected: (message) => {
            stop();
            reportOutage('disconnected', `Cannot read ${inputName}: ${message}`);
        },
        stop,
    };
};
