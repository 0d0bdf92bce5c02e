import { setTimeout as delay } from 'node:timers/promises';

import type { Sensor, SensorEvent } from '@solemap/kiosk/input/sensor';

import type { SensorStream } from './sensor-streams';

const CHUNK_INTERVAL_MS = 10;

/** Prints the lines that it is given, and nothing in between. */
export class FakeSensor implements Sensor {
    /** Is undefined while the sensor is stopped. */
    emitEvent?: (event: SensorEvent) => void;

    start(onEvent: (event: SensorEvent) => void): void {
        this.emitEvent = onEvent;
    }

    async stop(): Promise<void> {
        this.emitEvent = undefined;
    }

    writeLines(lines: string[]): void {
        this.emitEvent?.({ type: 'data', chunk: Buffer.from(lines.join('')) });
    }

    /** Resolves at the end of `stream`, or when the sensor is stopped. */
    async playStream(stream: SensorStream, speed?: number): Promise<void> {
        for await (const lines of paceLines(stream, speed)) {
            if (!this.emitEvent) return;
            this.writeLines(lines);
        }
    }

    /** To the kiosk, each repetition is a reboot of the board. */
    async repeatStream(stream: SensorStream): Promise<void> {
        while (this.emitEvent) await this.playStream(stream);
    }
}

/** Yields the lines of a stream as they fall due, at `speed` times real time. */
export async function* paceLines(
    { lines, sampleRateHz }: SensorStream,
    speed = 1,
): AsyncGenerator<string[]> {
    const startMs = performance.now();
    for (let index = 0; index < lines.length; await delay(CHUNK_INTERVAL_MS)) {
        const endIndex = Math.ceil(((performance.now() - startMs) * speed * sampleRateHz) / 1000);
        yield lines.slice(index, endIndex);
        index = endIndex;
    }
}
