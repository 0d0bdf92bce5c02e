import { roundMassForDisplay, sumValues } from '@solemap/core';

import { GRAVITY_MPS2 } from '../detection/trajectory';
import type { Platform, PlatformSensor } from '../platform/platform';
import { parseMassKg } from './answers';
import { askLayout, type Layout } from './layout';
import type { Prompter } from './prompter';
import { type Baseline, readBaseline, type Reading, readLoad, solveGains } from './readings';
import type { Row, RowCollector } from './row-collector';
import { measureTiming, type Timing } from './timing';

const MAX_ATTEMPT_COUNT = 5;
/** How many one-second windows an attempt waits for a usable reading. */
const MAX_WINDOW_COUNT = 8;
const MAX_WEIGHING_ERROR = 0.03;
/** The share by which the last sensor's response must change for the weight to count as moved. */
const MIN_MOVED_SHARE = 0.02;

interface Session {
    prompter: Prompter;
    /** Resolves with the next second of rows. */
    collectWindow: () => Promise<Row[]>;
}

/** Returns a window's result, or a sentence that says why it has none. */
type WindowEvaluator<Result> = (rows: Row[]) => Result | string;

const waitForResult = async <Result extends object>(
    { collectWindow }: Session,
    evaluateWindow: WindowEvaluator<Result>,
): Promise<Result> => {
    for (let windowCount = 1; ; windowCount++) {
        const result = evaluateWindow(await collectWindow());
        if (typeof result !== 'string') return result;
        if (windowCount === MAX_WINDOW_COUNT) throw new Error(result);
    }
};

/** Repeats the instruction after a failure, so that one mistake does not cost the earlier steps. */
const runStep = async <Result extends object>(
    session: Session,
    instruction: string,
    evaluateWindow: WindowEvaluator<Result>,
): Promise<Result> => {
    const { askQuestion, printLine } = session.prompter;
    for (let attempt = 1; ; attempt++) {
        await askQuestion({ message: `${instruction}, then press Enter.`, parse: String });
        try {
            return await waitForResult(session, evaluateWindow);
        } catch (error) {
            if (attempt === MAX_ATTEMPT_COUNT) throw error;
            printLine((error as Error).message);
        }
    }
};

const createLoadEvaluator =
    (
        baseline: Baseline,
        findError: (reading: Reading) => string | null,
    ): WindowEvaluator<Reading> =>
    (rows) => {
        const reading = readLoad(rows, baseline);
        if (reading === 'empty') return 'No sensor responds. Check the weight and the wiring.';
        if (reading === 'unsteady') return 'The reading keeps changing. Let go of the weight.';
        return findError(reading) ?? reading;
    };

const weighSensors = async (
    session: Session,
    baseline: Baseline,
    { placements }: Layout,
): Promise<Reading[]> => {
    const readings: Reading[] = [];
    const evaluateWindow = createLoadEvaluator(baseline, ({ peakColumn }) => {
        const index = readings.findIndex((reading) => reading.peakColumn === peakColumn);
        return index < 0
            ? null
            : `The weight reads as if it were on ${placements[index].label}. Move it, or check the wiring.`;
    });
    for (const [index, { label }] of placements.entries()) {
        const instruction = `${index + 1} of ${placements.length}: put the weight on ${label}`;
        readings.push(await runStep(session, instruction, evaluateWindow));
        session.prompter.printLine(`That is column ${readings[index].peakColumn}.`);
    }
    return readings;
};

const buildSensors = (
    { placements }: Layout,
    baseline: Baseline,
    readings: Reading[],
    massKg: number,
): PlatformSensor[] => {
    const columns = readings.map(({ peakColumn }) => peakColumn);
    const gains = solveGains(
        readings.map(({ deltas }) => columns.map((column) => deltas[column])),
        massKg * GRAVITY_MPS2,
    );
    return placements.map(({ sensor }, index) => ({
        column: columns[index],
        ...sensor,
        newtonsPerUnit: Number(gains[index].toPrecision(5)),
        zeroValue: Number(baseline.values[columns[index]].toPrecision(7)),
    }));
};

/** Reports the error of a weighing that the gains were not fitted to, and throws if it is large. */
const checkSensors = async (
    session: Session,
    baseline: Baseline,
    sensors: PlatformSensor[],
    { deltas: lastDeltas, peakColumn }: Reading,
    massKg: number,
): Promise<void> => {
    const { deltas } = await runStep(
        session,
        'Last weighing: put the weight, or another known one, in the middle of either side',
        createLoadEvaluator(baseline, (reading) =>
            Math.abs(reading.deltas[peakColumn] / lastDeltas[peakColumn] - 1) < MIN_MOVED_SHARE
                ? 'The weight has not moved.'
                : null,
        ),
    );
    const expectedKg = await session.prompter.askQuestion({
        message: 'How heavy is the weight that is on the platform now?',
        defaultText: `${roundMassForDisplay(massKg, 'kg')} kg`,
        parse: parseMassKg,
    });
    const forcesN = sensors.map(({ column, newtonsPerUnit }) => deltas[column] * newtonsPerUnit);
    const measuredKg = sumValues(forcesN) / GRAVITY_MPS2;
    const error = Math.abs(measuredKg / expectedKg - 1);
    session.prompter.printLine(
        `The platform weighed ${measuredKg.toFixed(2)} kg for ${expectedKg.toFixed(2)} kg: an error of ${(error * 100).toFixed(1)}%.`,
    );
    if (!(error <= MAX_WEIGHING_ERROR)) {
        throw new Error(
            `The error is over ${MAX_WEIGHING_ERROR * 100}%. Check the weights that you typed, and that the weight and the plates rest on the sensors alone.`,
        );
    }
};

const describeTiming = ({ time, sampleRateHz }: Timing): string =>
    `The board sends ${sampleRateHz} samples a second, ${'column' in time ? `with the time in column ${time.column} (${time.unit})` : 'without a time'}.`;

/** Guides the owner through the weighings, and resolves with the platform that they describe. */
export const calibratePlatform = async (
    prompter: Prompter,
    collectRows: RowCollector,
): Promise<Platform> => {
    prompter.printLine('Listening to the board…');
    const timing = await measureTiming(collectRows);
    prompter.printLine(describeTiming(timing));
    prompter.printLine("Left and right are the lifter's own, and the front is toward the toes.");

    const layout = await askLayout(prompter);
    const massKg = await prompter.askQuestion({
        message: 'How heavy is your known weight, in kg or lb?',
        parse: parseMassKg,
    });

    const session: Session = {
        prompter,
        collectWindow: () => collectRows((rows) => rows.length >= timing.sampleRateHz),
    };
    const baseline = await runStep<Baseline>(
        session,
        'Leave the platform empty',
        (rows) => readBaseline(rows, timing.risingColumns) ?? 'The platform is moving.',
    );
    const readings = await weighSensors(session, baseline, layout);
    const sensors = buildSensors(layout, baseline, readings, massKg);
    await checkSensors(session, baseline, sensors, readings[readings.length - 1], massKg);
    return { formatVersion: 1, time: timing.time, heelLineYMm: layout.heelLineYMm, sensors };
};
