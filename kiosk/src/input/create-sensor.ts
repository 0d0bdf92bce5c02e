import { createReadStream, statSync } from 'node:fs';

import { DEFAULT_BAUD_RATE } from '../platform/platform';
import type { Sensor } from './sensor';
import { createSerialSensor } from './serial-sensor';
import { createStreamSensor } from './stream-sensor';

/** `input` is `-` for stdin, a file, a named pipe, or a serial port, which may not exist yet. */
export const createSensor = (input: string, baudRate: number = DEFAULT_BAUD_RATE): Sensor => {
    if (input === '-') return createStreamSensor('stdin', () => process.stdin);
    const stats = statSync(input, { throwIfNoEntry: false });
    return stats?.isFile() || stats?.isFIFO()
        ? createStreamSensor(input, () => createReadStream(input))
        : createSerialSensor(input, baudRate);
};
