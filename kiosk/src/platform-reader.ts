import type { Exercise } from '@solemap/core';

import { describeFault, type SensorFault } from './forces/fault-monitor';
import { describeInputProblem, type InputProblem } from './input/input-problem';
import type { Sensor, SensorEvent } from './input/sensor';
import type { WriteLog } from './log';
import { createPipeline, type Pipeline, type PipelineEvent } from './pipeline';
import type { Platform } from './platform/platform';

interface PlatformReaderOptions {
    sensor: Sensor;
    platform: Platform;
    getExercise: () => Exercise;
    writeLog: WriteLog;
    onEvent: (event: PipelineEvent) => void;
    onInterrupt: () => void;
}

export interface PlatformStatus {
    isInterrupted: boolean;
    problem: InputProblem | null;
    faults: SensorFault[];
}

/** In English, for the log and the operator. */
export const describePlatformStatus = ({
    isInterrupted,
    problem,
    faults,
}: PlatformStatus): string[] => {
    if (isInterrupted) return ['No signal from the platform'];
    return problem ? [describeInputProblem(problem)] : faults.map(describeFault);
};

/** Feeds a sensor's bytes through the pipeline, and keeps what is wrong with either. */
export class PlatformReader {
    readonly status: PlatformStatus = { isInterrupted: false, problem: null, faults: [] };
    private readonly pipeline: Pipeline;

    constructor(private readonly options: PlatformReaderOptions) {
        const { platform, getExercise } = options;
        this.pipeline = createPipeline({
            platform,
            getExercise,
            onEvent: (event) => this.handlePipelineEvent(event),
        });
    }

    start(): void {
        this.options.sensor.start((event) => this.handleSensorEvent(event));
    }

    /** Ends a set in progress with its finished reps. */
    async stop(): Promise<void> {
        await this.options.sensor.stop();
        this.pipeline.interrupt();
        this.options.onInterrupt();
    }

    private handleSensorEvent(event: SensorEvent): void {
        const { writeLog, onInterrupt } = this.options;
        if (event.type === 'data') {
            if (this.status.isInterrupted) writeLog('The input is back');
            this.status.isInterrupted = false;
            this.pipeline.pushBytes(event.chunk);
            return;
        }
        writeLog(event.type === 'ended' ? 'The input has ended' : event.message);
        if (event.type === 'ended') this.pipeline.end();
        else this.pipeline.interrupt();
        this.status.isInterrupted = true;
        onInterrupt();
    }

    private handlePipelineEvent(event: PipelineEvent): void {
        const { writeLog, onEvent, onInterrupt } = this.options;
        if (event.type === 'faultsChanged') this.status.faults = event.faults;
        else if (event.type === 'inputProblemChanged') this.status.problem = event.problem;
        else return onEvent(event);

        writeLog(describePlatformStatus(this.status).join('; ') || 'Every sensor works');
        if (this.status.problem) onInterrupt();
    }
}
