import type { SensorStream } from '../../../dev/kiosk/sensor-streams';
import { generateStream } from '../../../dev/streams/generate-stream';
import type { Setup } from './member';

const SAMPLE_RATE_HZ = 50;

type StreamPart = Pick<SensorStream, 'lines' | 'sampleRateHz'>;

const cache = new Map<string, StreamPart[]>();

/** Returns a single as the platform prints it, split at the top. More reps only cost time. */
export const getLiftStreams = (bodyMassKg: number, { exercise, loadKg }: Setup): StreamPart[] => {
    const key = `${bodyMassKg} ${exercise} ${loadKg}`;
    if (!cache.has(key)) {
        const { sets, generateLines } = generateStream({
            seed: bodyMassKg + loadKg,
            bodyMassKg,
            sampleRateHz: SAMPLE_RATE_HZ,
            visits: [{ movement: exercise, loadKg, repCount: 1 }],
        });
        const lines = Array.from(generateLines(), ({ text }) => text);
        const splitIndex = (sets[0].reps[0].endMs * SAMPLE_RATE_HZ) / 1000;
        cache.set(key, [
            { lines: lines.slice(0, splitIndex), sampleRateHz: SAMPLE_RATE_HZ },
            { lines: lines.slice(splitIndex), sampleRateHz: SAMPLE_RATE_HZ },
        ]);
    }
    return cache.get(key)!;
};
