import { onTestFinished, vi } from 'vitest';

import { FakeClock } from '../../dev/fake-clock';
import { createInMemoryStorage } from '../../dev/in-memory/storage';
import { createLiftStream } from '../../dev/kiosk/sensor-streams';
import type { DevServer } from '../../dev/server/start-dev-server';
import { createAccount, type TestAccount } from '../../dev/testing/account';
import { SimulatedKiosk } from '../../dev/testing/simulated-kiosk';
import { createApp } from '../../server/src/app';
import { createKioskService } from '../../server/src/modules/kiosks/service';
import { createHttpTransport } from '../src/server/transport';

export const MINUTE_MS = 60_000;
export const LIFT = createLiftStream({ seed: 1, reps: 3, loadKg: 40 });

export const listSets = async ({ api }: TestAccount) => (await api.get('/sets')).data.sets;

/** Starts a server, one user and a kiosk in simulated time, for the current test. */
export const setUpKiosk = async () => {
    const clock = new FakeClock('2026-06-01T10:00:00Z');
    const dependencies = { ...createInMemoryStorage(), clock, mailer: null };
    const kioskService = createKioskService(dependencies);
    const { key } = await kioskService.createKiosk({ name: 'Rack 1', location: 'Hall' });
    const app = createApp(dependencies);
    const url = await app.listen({ host: '127.0.0.1', port: 0 });
    onTestFinished(() => app.close());

    const transport = createHttpTransport(url, key);
    const sendUpload = vi.fn(transport.sendRequest);
    const sendOtherRequest = vi.fn(transport.sendRequest);
    const kiosk = new SimulatedKiosk(
        {
            ...transport,
            sendRequest: (path, init) =>
                (path === '/kiosk/sets' ? sendUpload : sendOtherRequest)(path, init),
        },
        clock,
    );
    await kiosk.reboot();
    const createUser = (name: string) =>
        createAccount({ url } as DevServer, `${name}@solemap.test`);
    const user = await createUser('lifter');

    /** Scans the code on the kiosk's screen, and returns the pairing. */
    const scanCode = async (request: object = {}, { api } = user) => {
        const nonce = kiosk.getScreenState().nonce?.nonce;
        const { data } = await api.post('/pairings', {
            nonce,
            mode: 'squat',
            loadKg: 40,
            ...request,
        });
        await kiosk.synchronize();
        return data;
    };

    const advanceTime = (durationMs: number) => {
        clock.advanceTime(durationMs);
        return kiosk.synchronize();
    };

    /** Plays `LIFT` until the screen shows `repCount`, and returns a function that plays the rest. */
    const liftUntilRep = async (repCount: number) => {
        const lines = [...LIFT.lines];
        while (lines.length > 0 && kiosk.getScreenState().repCount < repCount) {
            await kiosk.playStream({ ...LIFT, lines: lines.splice(0, LIFT.sampleRateHz / 2) });
        }
        return () => kiosk.playStream({ ...LIFT, lines });
    };

    const getHealth = async () => (await kioskService.listKiosks())[0].health;

    return {
        clock,
        kiosk,
        user,
        transport,
        sendUpload,
        sendOtherRequest,
        createUser,
        scanCode,
        advanceTime,
        liftUntilRep,
        getHealth,
    };
};
