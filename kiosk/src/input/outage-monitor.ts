import type { SensorEvent } from './sensor';

const SILENCE_TIMEOUT_MS = 2000;
/** Silence is counted in ticks, so that a stall of this process is not taken for one of the input. */
const TICK_MS = 200;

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
    let silentMs = 0;
    let silenceTimer: NodeJS.Timeout | undefined;

    const reportOutage = (reason: 'disconnected' | 'silent', message: string): void => {
        if (reason === currentReason) return;
        currentReason = reason;
        onEvent({ type: 'interrupted', reason, message });
    };
    const stop = (): void => clearInterval(silenceTimer);
    const countSilence = (): void => {
        silentMs += TICK_MS;
        if (silentMs < SILENCE_TIMEOUT_MS) return;
        reportOutage('silent', `No data from ${inputName} for ${SILENCE_TIMEOUT_MS} ms`);
    };

    return {
        reportData: (chunk) => {
            currentReason = null;
            silentMs = 0;
            onEvent({ type: 'data', chunk });
        },
        reportConnected: () => {
            stop();
            silentMs = 0;
            silenceTimer = setInterval(countSilence, TICK_MS);
        },
        reportDisconnected: (message) => {
            stop();
            reportOutage('disconnected', `Cannot read ${inputName}: ${message}`);
        },
        stop,
    };
};
