import { createHttpTransport } from '@solemap/kiosk/server/transport';
import { describe, expect, it, onTestFinished } from 'vitest';

import { SimulatedKiosk } from '../../dev/testing/simulated-kiosk';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../src/time';
import { setUpServer } from '../testing';
import { getLiftStreams } from '../testing/gym/lift-streams';
import { Member } from '../testing/gym/member';
import { ReleasedKiosk } from '../testing/gym/released-kiosk';

const SQUAT = { exercise: 'squat', loadKg: 60 };
const DEADLIFT = { exercise: 'deadlift', loadKg: 140 };

const startServer = setUpServer('PostgreSQL');

const listSetups = async (member) =>
    (await member.listSets()).map(({ exercise, loadKg }) => ({ exercise, loadKg }));

const countSets = async (member) => ({
    confirmed: (await member.listSets()).length,
    unconfirmed: (await member.listUnconfirmedSets()).length,
});

describe.each(['the kiosk program', 'a kiosk on the protocol of 1.0'])('%s', (kind) => {
    const isProgram = kind === 'the kiosk program';

    /** Links `user` for squats at 60 kg. */
    const startWorkout = async () => {
        const server = await startServer({ logLevel: 'silent' });
        const { clock } = server;
        const url = await server.app.listen({ host: '127.0.0.1', port: 0 });
        const kiosk = isProgram
            ? new SimulatedKiosk(createHttpTransport(url, server.kiosk.key), clock)
            : new ReleasedKiosk(server.kiosk, clock);
        const user = new Member(clock, server.user, 79);
        const otherUser = new Member(clock, await server.signUp(), 95);

        const advanceTime = (durationMs) => {
            clock.advanceTime(durationMs);
            return kiosk.synchronize();
        };
        const scanCode = async (member, setup = SQUAT) => {
            await member.scanCode(kiosk.getScreenState().nonce.nonce, setup);
            await advanceTime(10 * SECOND_MS);
        };
        /** The set and the rest after it take `durationMs`. */
        const liftSet = async ({ bodyMassKg }, setup = SQUAT, durationMs = MINUTE_MS) => {
            const endTimeMs = clock.now().getTime() + durationMs;
            if (isProgram) {
                for (const part of getLiftStreams(bodyMassKg, setup)) await kiosk.playStream(part);
            } else {
                await kiosk.recordSet();
            }
            await advanceTime(endTimeMs - clock.now().getTime());
        };

        await kiosk.reboot();
        await scanCode(user);
        return { server, kiosk, user, otherUser, advanceTime, scanCode, liftSet };
    };

    const startOutage = async () => {
        const workout = await startWorkout();
        await workout.kiosk.setNetworkEnabled(false);
        return workout;
    };

    it('delivers the sets of a lifter who rescans it while it is offline', async () => {
        const { kiosk, user, scanCode, liftSet } = await startOutage();
        await scanCode(user);
        for (let index = 0; index < 3; index++) await liftSet(user);
        await kiosk.setNetworkEnabled(true);

        expect(await countSets(user)).toEqual({ confirmed: 3, unconfirmed: 0 });
    });

    it('has both users asked when a second one scans it while it is offline', async () => {
        const { kiosk, user, otherUser, scanCode, liftSet } = await startOutage();
        await scanCode(otherUser, DEADLIFT);
        for (let index = 0; index < 2; index++) await liftSet(otherUser, DEADLIFT);
        await kiosk.setNetworkEnabled(true);
        expect(await countSets(user)).toEqual({ confirmed: 0, unconfirmed: 2 });

        await otherUser.answerQuestions(() => true);

        expect(await listSetups(otherUser)).toEqual([DEADLIFT, DEADLIFT]);
        expect(await countSets(user)).toEqual({ confirmed: 0, unconfirmed: 0 });
    });

    it('has each set take the load and mode that the phone set while it was offline', async () => {
        const { kiosk, user, liftSet } = await startOutage();
        const setups = [SQUAT, { ...SQUAT, loadKg: 80 }, { ...SQUAT, loadKg: 100 }, DEADLIFT];
        for (const setup of setups) {
            await user.sendSetup(setup);
            await liftSet(user, setup);
        }
        await kiosk.setNetworkEnabled(true);

        expect(await listSetups(user)).toEqual(setups);
    });

    it.each([
        ['never', Infinity],
        ['every 21 minutes', 7],
    ])('counts 10 minutes of strangers on a forgotten link, opened %s', async (_, setCount) => {
        const { user, otherUser, liftSet } = await startWorkout();
        await liftSet(user, SQUAT, 3 * MINUTE_MS);
        for (let index = 1; index <= 20; index++) {
            if (index % setCount === 0) await user.sendHeartbeat();
            await liftSet(otherUser, SQUAT, 3 * MINUTE_MS);
        }

        expect(await countSets(user)).toEqual({ confirmed: 1 + 3, unconfirmed: 17 });
    });

    it.each([-DAY_MS, 5 * MINUTE_MS, DAY_MS])(
        "counts no stranger's set after End session, with a clock error of %d ms",
        async (errorMs) => {
            const { kiosk, user, otherUser, advanceTime, liftSet } = await startOutage();
            await user.endSession();
            kiosk.wallClockOffsetMs = errorMs;
            await kiosk.reboot();
            await advanceTime(MINUTE_MS);
            for (let index = 0; index < 5; index++) await liftSet(otherUser, SQUAT, 3 * MINUTE_MS);
            await kiosk.setNetworkEnabled(true);

            expect(await user.listSets()).toEqual([]);
        },
    );

    it("keeps all of the user's own sets with a clock that is 5 minutes fast", async () => {
        const { kiosk, user, advanceTime, liftSet } = await startOutage();
        kiosk.wallClockOffsetMs = 5 * MINUTE_MS;
        await kiosk.reboot();
        for (let index = 0; index < 4; index++) await liftSet(user, SQUAT, 1.5 * MINUTE_MS);
        await user.endSession();
        await advanceTime(20 * MINUTE_MS);
        await kiosk.setNetworkEnabled(true);

        expect(await countSets(user)).toEqual(
            isProgram ? { confirmed: 4, unconfirmed: 0 } : { confirmed: 1, unconfirmed: 3 },
        );
    });

    it('keeps 30 sets through 90 minutes of a read-only database', async () => {
        const { server, kiosk, user, liftSet } = await startWorkout();
        await server.setReadOnly(true);
        onTestFinished(() => server.setReadOnly(false));
        for (let index = 0; index < 30; index++) await liftSet(user, SQUAT, 3 * MINUTE_MS);
        expect((await server.dumpTables()).uploadReceipts).toEqual([]);

        await server.setReadOnly(false);
        await kiosk.synchronize();
        await user.answerQuestions(() => true);

        expect(await listSetups(user)).toEqual(Array(30).fill(SQUAT));
    });

    it('delivers a set after 8 days offline', async () => {
        const { server, kiosk, user, liftSet } = await startOutage();
        await liftSet(user, SQUAT, 8 * DAY_MS);
        await server.services.maintenance.runCleanup();
        await kiosk.setNetworkEnabled(true);

        expect(await listSetups(user)).toEqual([SQUAT]);
    });

    // A kiosk of 1.0 forgets its pairing by then, and sends nothing.
    if (!isProgram) return;
    it('records a set after it has been offline and empty for 15 minutes', async () => {
        const { kiosk, user, advanceTime, liftSet } = await startOutage();
        for (let index = 0; index < 3; index++) {
            await advanceTime(5 * MINUTE_MS);
            await user.sendHeartbeat();
        }
        await liftSet(user);
        await kiosk.setNetworkEnabled(true);

        expect(await listSetups(user)).toEqual([SQUAT]);
    });
});
