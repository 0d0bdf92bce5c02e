import type { Exercise, SetMeasurement } from '@solemap/core';

import { createSetDetector } from './detection/set-detector';
import type { DetectorEvent } from './detection/set-tracker';
import type { SensorFault } from './forces/fault-monitor';
import { createForceStage } from './forces/force-stage';
import { createLivePressure } from './frames/live-pressure';
import { sumLoad } from './frames/loads';
import type { Pressure } from './frames/pressure-model';
import { createSetRecorder } from './frames/set-recorder';
import type { InputProblem } from './input/input-problem';
import { createSampleReader, type SampleReader } from './input/sample-reader';
import type { Platform } from './platform/platform';

/** Times are in ms since the first sample. */
export type PipelineEvent =
    | { type: 'frame'; timeMs: number; isOccupied: boolean; pressure: Pressure }
    | Exclude<DetectorEvent, { type: 'setEnded' }>
    /** `startMs` is the time of the measurement's `t = 0`. */
    | { type: 'setEnded'; startMs: number; measurement: SetMeasurement }
    | { type: 'faultsChanged'; faults: SensorFault[] }
    | { type: 'inputProblemChanged'; problem: InputProblem | null };

interface PipelineOptions {
    platform: Platform;
    getExercise: () => Exercise;
    onEvent: (event: PipelineEvent) => void;
    /** Defaults to true. Only a screen needs `frame` events. */
    shouldEmitFrames?: boolean;
}

/** `interrupt` and `end` close an open set with its finished reps. */
export type Pipeline = SampleReader;

/** Turns a sensor's bytes into frames and sets. It is synchronous, and reads no clock. */
export const createPipeline = ({
    platform,
    getExercise,
    onEvent,
    shouldEmitFrames = true,
}: PipelineOptions): Pipeline => {
    const recorder = createSetRecorder(platform);
    const getLivePressure = createLivePressure(platform);

    const detector = createSetDetector({
        getExercise,
        onEvent: (event) => {
            if (event.type !== 'setEnded') return onEvent(event);
            const measurement = recorder.buildMeasurement(event);
            onEvent({ type: 'setEnded', startMs: event.startMs, measurement });
        },
    });

    const forceStage = createForceStage({
        platform,
        onFaultsChange: (faults) => onEvent({ type: 'faultsChanged', faults }),
        onFrame: (frame) => {
            const { timeMs, forcesN, isOccupied } = frame;
            recorder.pushFrame(frame);
            if (shouldEmitFrames) {
                onEvent({ type: 'frame', timeMs, isOccupied, pressure: getLivePressure(frame) });
            }

            const totalN = sumLoad(platform.sensors, forcesN).forceN;
            const leftN = sumLoad(platform.sensors, forcesN, 'left').forceN;
            detector.pushSample({ timeMs, totalN, leftN });
        },
    });

    return createSampleReader({
        platform,
        onSample: forceStage.pushSample,
        onDiscontinuity: () => {
            forceStage.flush();
            detector.finishSet();
        },
        onProblemChange: (problem) => onEvent({ type: 'inputProblemChanged', problem }),
    });
};
