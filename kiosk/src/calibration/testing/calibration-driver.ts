import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { createRandom } from '../../../../dev/sets/random';
import { GRAVITY_MPS2 } from '../../detection/trajectory';
import type { VirtualPort } from '../../input/testing/virtual-port';
import type { Platform } from '../../platform/platform';
import { getSensorPosition } from '../../platform/sensor-position';
import { convertToRawValue } from '../../platform/testing/platforms';

const WEIGHT_N = 20 * GRAVITY_MPS2;
const NOISE_N = 0.3;
/** What a plate passes to each other corner. */
const CROSSTALK_SHARE = 0.08;

/** A board that prints `time,cell…` at 80 Hz, and an owner who follows prompts with 20 kg. */
export const createCalibrationRig = (platform: Platform) => {
    const { sensors } = platform;
    const random = createRandom(1);
    let shares = sensors.map(() => 0);
    let lineIndex = 0;

    const getShares = (prompt: string): number[] => {
        if (prompt.includes('Last weighing')) {
            return sensors.map(({ foot }) => (foot === 'left' ? 0.25 : 0));
        }
        const text = prompt.replaceAll(' ', '');
        const target = sensors.find(
            (sensor) =>
                text.includes(`the${sensor.foot}`) &&
                text.includes(getSensorPosition(platform, sensor).toLowerCase()),
        );
        const crosstalk = target?.zone ? 0 : CROSSTALK_SHARE;
        return sensors.map((sensor) =>
            sensor === target ? 1 - 3 * crosstalk : sensor.foot === target?.foot ? crosstalk : 0,
        );
    };

    return {
        readValues: (): number[] => {
            const values = [Math.round(lineIndex++ * 12.5)];
            for (const [index, sensor] of sensors.entries()) {
                const forceN = shares[index] * WEIGHT_N + random.drawGaussian(NOISE_N);
                values[sensor.column] = convertToRawValue(forceN, sensor);
            }
            return values;
        },
        /** Moves the weight as `prompt` says, and returns what the owner types. */
        answerPrompt: (prompt: string): string => {
            if (prompt.includes('press Enter')) shares = getShares(prompt);
            if (prompt.includes('Is the platform')) return sensors[0].zone ? '2' : '1';
            return prompt.includes('known weight') ? '20 kg' : '';
        },
    };
};

interface CalibrationRun {
    /** The arguments of `node` that start the kiosk's command line, such as its `cli.js`. */
    nodeArguments: string[];
    port: VirtualPort;
    /** The hardware to simulate. Its distances must be those that `calibrate` proposes. */
    platform: Platform;
    platformPath: string;
}

/** Runs `calibrate` in a child process, with the board printing faster than real time. */
export const runCalibration = async ({
    nodeArguments,
    port,
    platform,
    platformPath,
}: CalibrationRun) => {
    const { readValues, answerPrompt } = createCalibrationRig(platform);
    const timer = setInterval(() => {
        port.write(Array.from({ length: 8 }, () => `${readValues()}\n`).join(''));
    }, 10);
    const child = spawn(process.execPath, [
        ...nodeArguments,
        ...['calibrate', '--input', port.path, '--platform', platformPath],
    ]);
    let output = '';
    child.stderr.on('data', (chunk) => (output += chunk));
    createInterface(child.stdout).on('line', (line) => {
        output += `${line}\n`;
        if (line.startsWith('? ')) child.stdin.write(`${answerPrompt(line)}\n`);
    });
    const [exitCode] = await once(child, 'close');
    clearInterval(timer);
    return { exitCode: exitCode as number, output };
};
