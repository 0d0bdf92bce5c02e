import type { Platform } from '../platform/platform';
import type { InputProblem } from './input-problem';
import { createLineParser, describeSkippedLine } from './line-parser';
import { createLineSplitter } from './line-splitter';
import { createRateMonitor } from './rate-monitor';
import { createSampleClock, MAX_GAP_MS } from './sample-clock';

/** More text without a sample than any header or boot banner has. */
const MAX_SKIPPED_TEXT_LENGTH = 4096;

export interface LineCounts {
    sampleCount: number;
    skippedLineCount: number;
}

interface SampleReaderOptions {
    platform: Platform;
    /** `values` are raw, in the order of `platform.sensors`. */
    onSample: (timeMs: number, values: number[]) => void;
    /** The next sample, if any, does not continue the previous one. */
    onDiscontinuity: () => void;
    onProblemChange: (problem: InputProblem | null) => void;
}

export interface SampleReader {
    pushBytes: (chunk: Uint8Array) => void;
    /** The input stopped, possibly within a line, and may resume. */
    interrupt: () => void;
    end: () => void;
    getCounts: () => LineCounts;
}

const countDigits = (text: string): number => text.replace(/\D/g, '').length;

/** Turns bytes into timed samples, and withholds them while their rate is unsupported. */
export const createSampleReader = ({
    platform: { sensors, time },
    onSample,
    onDiscontinuity,
    onProblemChange,
}: SampleReaderOptions): SampleReader => {
    const hasTimeColumn = 'column' in time;
    const columns = [...sensors, ...(hasTimeColumn ? [time] : [])].map(({ column }) => column);
    const parseLine = createLineParser(columns);
    const clock = createSampleClock(time);
    const counts: LineCounts = { sampleCount: 0, skippedLineCount: 0 };
    let problem: InputProblem | null = null;
    // A sample with an unexpected time waits for the next, which shows whether it is corrupt.
    let pendingValues: number[] | null = null;
    let pendingCounter = 0;
    let lastTimeMs: number | null = null;
    let skippedTextLength = 0;
    // The skipped line with the most digits, which explains more than a header does.
    let exampleLine = '';

    const setProblem = (nextProblem: InputProblem | null): void => {
        if (nextProblem?.kind === problem?.kind) return;
        problem = nextProblem;
        if (problem) onDiscontinuity();
        onProblemChange(problem);
    };
    const rateMonitor = createRateMonitor(setProblem);

    const emitPendingSample = (nextCounter: number): void => {
        if (!pendingValues) return;
        const timeMs = clock.advanceTime(pendingCounter, nextCounter);
        if (lastTimeMs !== null) {
            if (timeMs - lastTimeMs > MAX_GAP_MS) onDiscontinuity();
            rateMonitor.pushInterval(timeMs - lastTimeMs);
        }
        if (!problem) onSample(timeMs, pendingValues);
        lastTimeMs = timeMs;
        pendingValues = null;
    };

    const reportNoSamples = (): void => {
        const cause = exampleLine
            ? describeSkippedLine(exampleLine, columns)
            : 'the input is empty';
        setProblem({ kind: 'noSamples', cause });
    };

    const skipLine = (line: string): void => {
        if (line.trim() === '') return;
        counts.skippedLineCount++;
        if (problem?.kind === 'noSamples') return;
        if (countDigits(line) >= countDigits(exampleLine)) exampleLine = line;
        skippedTextLength += line.length;
        if (skippedTextLength > MAX_SKIPPED_TEXT_LENGTH) reportNoSamples();
    };

    const readLine = (line: string): void => {
        const values = parseLine(line);
        if (!values) return skipLine(line);
        counts.sampleCount++;
        skippedTextLength = 0;
        exampleLine = '';
        const counter = hasTimeColumn ? (values.pop() as number) : 0;
        emitPendingSample(counter);
        if (problem?.kind === 'noSamples') setProblem(null);
        pendingValues = values;
        pendingCounter = counter;
        if (clock.isExpected(counter)) emitPendingSample(NaN);
    };
    const splitter = createLineSplitter(readLine);

    const interrupt = (): void => {
        skipLine(splitter.takeRemainder());
        emitPendingSample(NaN);
        onDiscontinuity();
    };

    return {
        pushBytes: splitter.pushBytes,
        interrupt,
        end: () => {
            readLine(splitter.takeRemainder());
            interrupt();
            rateMonitor.flush();
            if (counts.sampleCount === 0) reportNoSamples();
        },
        getCounts: () => ({ ...counts }),
    };
};
