const SILENCE_TIMEOUT_MS = 2000;
/** Silence is counted in ticks, so that a stall of this process is not taken for one of the input. */
const TICK_MS = 200;

export type SensorEvent =
    /** Also signals that an interrupted sensor is back. */
    | { type: 'data'; chunk: Uint8Array }
    /** Emitted when an outage starts or its reason changes. `message` is for the log. */
    | { type: 'interrupted'; reason: 'disconnected' | 'silent'; message: string }
    /** A pipe or a file is exhausted. A serial port never ends. */
    | { type: 'ended' };

/** The source of a platform's bytes. It reconnects by itself until it is stopped. */
export interface Sensor {
    start: (onEvent: (event: SensorEvent) => void) => void;
    stop: () => Promise<void>;
}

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
