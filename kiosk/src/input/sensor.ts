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
