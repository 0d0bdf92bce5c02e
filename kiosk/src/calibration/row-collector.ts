import { countNumbers, parseAllColumns } from '../input/fields';
import { describeInputProblem } from '../input/input-problem';
import { describeSkippedLine } from '../input/line-parser';
import { createLineSplitter } from '../input/line-splitter';
import type { Sensor } from '../input/sensor';
import { SENSOR_COUNT } from './layout';

/** Includes the reset that opening a port causes on most boards. */
const ROW_TIMEOUT_MS = 6000;

/** A line whose columns are not assigned yet. A column without a number is NaN. */
export interface Row {
    values: number[];
    receivedAtMs: number;
}

/** Resolves with the consecutive rows that arrive from now until `isComplete`. */
export type RowCollector = (isComplete: (rows: Row[]) => boolean) => Promise<Row[]>;

const describeTimeout = (skippedLine: string): string => {
    const columns = Array.from({ length: SENSOR_COUNT }, (_, column) => column);
    const cause = skippedLine
        ? describeSkippedLine(skippedLine, columns)
        : `the board sent nothing for ${ROW_TIMEOUT_MS / 1000} s`;
    return describeInputProblem({ kind: 'noSamples', cause });
};

/** Starts `sensor`, and discards its rows while nothing collects them. */
export const startRowCollector = (sensor: Sensor): RowCollector => {
    let listener: { onRow: (row: Row) => void; onError: (message: string) => void } | null = null;
    let skippedLine = '';
    let outageMessage: string | null = null;

    const splitter = createLineSplitter((line) => {
        if (!listener) return;
        const values = parseAllColumns(line);
        const isRow = countNumbers(values) >= SENSOR_COUNT;
        skippedLine = isRow ? '' : line;
        if (isRow) listener.onRow({ values, receivedAtMs: performance.now() });
    });

    sensor.start((event) => {
        if (event.type === 'data') {
            outageMessage = null;
            splitter.pushBytes(event.chunk);
        } else if (event.type === 'ended' || event.reason === 'disconnected') {
            outageMessage =
                event.type === 'ended'
                    ? 'The input ended. Calibration needs a live port.'
                    : event.message;
            listener?.onError(outageMessage);
        }
    });

    return (isComplete) =>
        new Promise((resolve, reject) => {
            const rows: Row[] = [];
            const stopListening = (): void => {
                clearTimeout(timer);
                listener = null;
            };
            const onError = (message: string): void => {
                stopListening();
                reject(new Error(message));
            };
            const onRow = (row: Row): void => {
                timer.refresh();
                rows.push(row);
                if (!isComplete(rows)) return;
                stopListening();
                resolve(rows);
            };
            const timer = setTimeout(
                () =>
                    onError(
                        outageMessage ?? describeTimeout(skippedLine || splitter.takeRemainder()),
                    ),
                ROW_TIMEOUT_MS,
            );
            listener = { onRow, onError };
        });
};
