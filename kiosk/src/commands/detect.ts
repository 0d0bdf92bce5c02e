import { createReadStream } from 'node:fs';

import { type Exercise, EXERCISES, type SetMeasurement } from '@solemap/core';
import { Command, InvalidArgumentError, Option } from 'commander';

import { describeFault } from '../forces/fault-monitor';
import { describeInputProblem, type InputProblem } from '../input/input-problem';
import { createPipeline, type Pipeline } from '../pipeline';
import { loadPlatform } from '../platform/platform-file';
import { formatSetRow, formatSetTable } from './detect-table';

interface DetectOptions {
    platform: string;
    exercise: Exercise;
    json?: boolean;
}

const parseExercise = (text: string): Exercise => {
    const exercise = EXERCISES.find((name) => name === text.trim().toLowerCase());
    if (!exercise) throw new InvalidArgumentError(`Must be ${EXERCISES.join(' or ')}.`);
    return exercise;
};

const readRecording = async (path: string, pipeline: Pipeline): Promise<void> => {
    try {
        for await (const chunk of path === '-' ? process.stdin : createReadStream(path)) {
            pipeline.pushBytes(chunk);
        }
    } catch (cause) {
        throw new Error(`Cannot read the recording ${path}: ${(cause as Error).message}`, {
            cause,
        });
    }
    pipeline.end();
};

const detectSets = async (recordingPath: string, options: DetectOptions): Promise<void> => {
    // Each set is formatted as it ends, so that a long recording's frames are not retained.
    const jsonSets: string[] = [];
    const tableRows: string[][] = [];
    const faultMessages = new Set<string>();
    const problems = new Map<InputProblem['kind'], InputProblem>();

    const addSet = (startMs: number, measurement: SetMeasurement): void => {
        if (options.json) jsonSets.push(JSON.stringify({ startMs, ...measurement }));
        else tableRows.push(formatSetRow(tableRows.length + 1, startMs, measurement));
    };

    const pipeline = createPipeline({
        platform: await loadPlatform(options.platform),
        getExercise: () => options.exercise,
        shouldEmitFrames: false,
        onEvent: (event) => {
            if (event.type === 'setEnded') {
                addSet(event.startMs, event.measurement);
            } else if (event.type === 'faultsChanged') {
                for (const fault of event.faults) faultMessages.add(`${describeFault(fault)}.`);
            } else if (event.type === 'inputProblemChanged' && event.problem) {
                problems.set(event.problem.kind, event.problem);
            }
        },
    });
    await readRecording(recordingPath, pipeline);

    const { sampleCount, skippedLineCount } = pipeline.getCounts();
    if (sampleCount > skippedLineCount) problems.delete('noSamples');
    const problemMessages = [...problems.values()].map(describeInputProblem);
    if (problemMessages.length > 0 && jsonSets.length + tableRows.length === 0) {
        throw new Error(`${recordingPath}: ${problemMessages.join('\n')}`);
    }
    for (const message of [...problemMessages, ...faultMessages]) {
        console.error(`Warning: ${message}`);
    }

    if (options.json) {
        process.stdout.write(
            `{"sampleCount":${sampleCount},"skippedLineCount":${skippedLineCount},"sets":[`,
        );
        jsonSets.forEach((json, index) => process.stdout.write(index === 0 ? json : `,${json}`));
        process.stdout.write(']}\n');
    } else {
        console.log(tableRows.length > 0 ? formatSetTable(tableRows) : 'No sets found.');
        console.log(`\nSamples: ${sampleCount}. Skipped lines: ${skippedLineCount}.`);
    }
};

export const createDetectCommand = (): Command =>
    new Command('detect')
        .description('print the sets in a saved stream')
        .argument('<recording>', 'a file of sample lines, or - for stdin')
        .requiredOption('--platform <file>', 'the platform file')
        .addOption(
            new Option('--exercise <name>', 'the exercise that was lifted')
                .choices(EXERCISES)
                .argParser(parseExercise)
                .default('squat'),
        )
        .option('--json', 'print every frame and rep as JSON')
        .action(detectSets);
