import { randomUUID } from 'node:crypto';

import { Kiosk } from '@solemap/kiosk/kiosk';
import { getScreenState, type ScreenState } from '@solemap/kiosk/screen/screen-state';
import type { Transport } from '@solemap/kiosk/server/transport';

import type { FakeClock } from '../fake-clock';
import { FakeSensor } from '../kiosk/fake-sensor';
import { InMemoryKioskStorage } from '../kiosk/in-memory-storage';
import type { SensorStream } from '../kiosk/sensor-streams';
import { SwitchableTransport } from '../kiosk/switchable-transport';
import { createPlatform } from '../streams/platforms';

/** The real kiosk program in simulated time. It has no timers, and acts only in `synchronize`. */
export class SimulatedKiosk {
    readonly storage = new InMemoryKioskStorage();
    readonly sensor = new FakeSensor();
    readonly transport: SwitchableTransport;
    readonly logLines: string[] = [];
    /** How far the kiosk's own wall clock is ahead of `clock`. */
    wallClockOffsetMs = 0;
    program!: Kiosk;
    private boot = { id: '', timeMs: 0 };

    /** Call `reboot` to start it. */
    constructor(
        transport: Transport,
        private readonly clock: FakeClock,
    ) {
        this.transport = new SwitchableTransport(() => transport);
    }

    /** A power cut: only the storage survives. */
    async reboot(): Promise<void> {
        this.boot = { id: randomUUID(), timeMs: this.clock.now().getTime() };
        await this.restart();
    }

    /** A crash of the program: the storage and the uptime survive. */
    async restart(): Promise<void> {
        const { boot, clock } = this;
        this.program = await Kiosk.open({
            storage: this.storage,
            transport: this.transport,
            writeLog: (line) => this.logLines.push(line),
            clock: {
                bootId: boot.id,
                getUptimeMs: () => clock.now().getTime() - boot.timeMs,
                getWallTimeMs: () => clock.now().getTime() + this.wallClockOffsetMs,
            },
        });
        await this.program.attachSensor(this.sensor, createPlatform());
        await this.synchronize();
    }

    synchronize(): Promise<void> {
        return this.program.synchronize();
    }

    async setNetworkEnabled(isEnabled: boolean): Promise<void> {
        this.transport.setEnabled(isEnabled);
        await this.synchronize();
    }

    /** Feeds a generated stream, or a slice of its lines, and advances `clock` along with it. */
    async playStream({
        lines,
        sampleRateHz,
    }: Pick<SensorStream, 'lines' | 'sampleRateHz'>): Promise<void> {
        const stepMs = 100;
        const stepLineCount = (sampleRateHz * stepMs) / 1000;
        for (let index = 0; index < lines.length; index += stepLineCount) {
            this.clock.advanceTime(stepMs);
            this.sensor.writeLines(lines.slice(index, index + stepLineCount));
        }
        await this.synchronize();
    }

    getScreenState(): ScreenState {
        return getScreenState(this.program);
    }
}
