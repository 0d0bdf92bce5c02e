import { access, constants } from 'node:fs/promises';
import { dirname } from 'node:path';

import { Command, InvalidArgumentError } from 'commander';

import { calibratePlatform } from '../calibration/calibrate-platform';
import { startRowCollector } from '../calibration/row-collector';
import { DEFAULT_BAUD_RATE } from '../platform/platform';
import { loadPlatform, savePlatform } from '../platform/platform-file';

interface CalibrateOptions {
    input: string;
    platform: string;
    baudRate?: number;
}

const parseInput = (text: string): string => {
    if (text !== '-') return text;
    throw new InvalidArgumentError('The answers come from stdin, so use a port or a named pipe.');
};

const parseBaudRate = (text: string): number => {
    if (/^\s*[1-9]\d*\s*$/.test(text)) return Number(text);
    throw new InvalidArgumentError(`Must be a whole number, such as ${DEFAULT_BAUD_RATE}.`);
};

const runCalibration = async ({
    input,
    platform: path,
    ...options
}: CalibrateOptions): Promise<void> => {
    await access(dirname(path), constants.W_OK).catch((cause: Error) => {
        throw new Error(`Cannot write the platform file ${path}: ${cause.message}`, { cause });
    });
    const previousPlatform = await loadPlatform(path).catch(() => null);
    const baudRate = options.baudRate ?? previousPlatform?.baudRate;

    // Loaded on demand, so that the other commands start without Inquirer and serialport.
    const { createPipePrompter, createTerminalPrompter } = await import('../calibration/prompter');
    const { createSensor } = await import('../input/create-sensor');
    const { stdin, stdout } = process;
    const prompter = (stdin.isTTY ? createTerminalPrompter : createPipePrompter)(stdin, stdout);
    const sensor = createSensor(input, baudRate);
    try {
        const platform = await calibratePlatform(prompter, startRowCollector(sensor));
        await savePlatform(path, { ...platform, baudRate });
        prompter.printLine(`Saved ${path}.`);
    } catch (cause) {
        throw new Error(`${(cause as Error).message}\nNothing was written to ${path}.`, { cause });
    } finally {
        // An open pipe would keep the process alive.
        stdin.destroy();
        await sensor.stop();
    }
};

export const createCalibrateCommand = (): Command =>
    new Command('calibrate')
        .description('weigh a known weight on each sensor, and write the platform file')
        .requiredOption('--input <port>', 'the serial port, such as /dev/ttyACM0', parseInput)
        .requiredOption('--platform <file>', 'the platform file to write')
        .option(
            '--baud-rate <rate>',
            `the port's speed (default: that of the existing file, or ${DEFAULT_BAUD_RATE})`,
            parseBaudRate,
        )
        .action(runCalibration);
