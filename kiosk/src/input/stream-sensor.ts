import type { Readable } from 'node:stream';

import { createOutageMonitor, type Sensor } from './sensor';

/** Reads a pipe or a file as fast as it delivers. */
export const createStreamSensor = (inputName: string, openStream: () => Readable): Sensor => {
    let stream: Readable | undefined;
    return {
        start: (onEvent) => {
            const monitor = createOutageMonitor(inputName, onEvent);
            const reportEnd = (): void => {
                monitor.stop();
                onEvent({ type: 'ended' });
            };
            monitor.reportConnected();
            stream = openStream()
                .on('data', monitor.reportData)
                .on('error', (error) => {
                    monitor.reportDisconnected(error.message);
                    reportEnd();
                })
                .on('end', reportEnd)
                .on('close', monitor.stop);
        },
        stop: async () => {
            stream?.destroy();
        },
    };
};
