import { expect, it } from 'vitest';

import { SimulatedKiosk } from '../../dev/testing/simulated-kiosk';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/time';
import { setUpServer } from '../testing';
import { createGym } from '../testing/gym/gym';
import { Rack } from '../testing/gym/rack';

const SET_COUNT = Number(process.env.FAULT_RUN_SET_COUNT ?? 2000);
const SEED = Number(process.env.FAULT_RUN_SEED ?? 1);
const RACK_COUNT = 3;
const ROUNDS_PER_DAY = 100;
/** Each lost request or response ends a flush. */
const MAX_FLUSH_COUNT = 10;

const startServer = setUpServer('PostgreSQL');

/** Compares a set with each copy of it in any history. Returns what is wrong, if anything. */
const findViolation = (trueSet, copies, wasAsked) => {
    const { lifter, isLinked, isCertain, exemption, loadKg, exercise } = trueSet;
    const [copy] = copies;
    if (copies.length > 1) return 'doubled';
    if (!copy) return isLinked ? 'lost' : undefined;
    if (copy.owner !== lifter) return copy.owner === exemption?.member ? undefined : 'wrong person';
    if (!isLinked) return undefined;
    if (copy.loadKg !== loadKg) return `wrong load ${copy.loadKg}`;
    // Once two reboots have lost a set's time, two exercises at one load cannot be told apart.
    if (copy.exercise !== exercise && !copy.isTimeEstimated) return 'wrong exercise';
    return isCertain && wasAsked ? 'needless question' : undefined;
};

it(
    `gives each of over ${SET_COUNT} sets to its lifter, once and with its load`,
    { timeout: 900_000 },
    async ({ annotate }) => {
        const server = await startServer();
        const gym = await createGym(server, SEED);
        const { clock, trueSets, uploadsBySetId } = gym;
        const racks = [];
        while (racks.length < RACK_COUNT) {
            const transport = gym.createLossyTransport(await server.createKiosk());
            const kiosk = new SimulatedKiosk(transport, clock);
            await kiosk.reboot();
            racks.push(new Rack(gym, kiosk));
        }

        const findTrueSet = (setId) =>
            trueSets.findLast(({ uploadId }) => uploadId === uploadsBySetId.get(setId).uploadId);
        const askedSets = new Set();
        const answerQuestions = async (member) => {
            const setIds = await member.answerQuestions((id) => findTrueSet(id).lifter === member);
            for (const setId of setIds) askedSets.add(findTrueSet(setId));
        };

        const runDay = async () => {
            for (let round = 0; round < ROUNDS_PER_DAY; round++) {
                for (const rack of racks) await rack.runRound();
                clock.advanceTime(gym.drawUniform(0.5, 2.5) * MINUTE_MS);
                if (gym.drawBoolean(0.5)) continue;
                const member = gym.drawItem([...gym.absentMembers]);
                await member.sendHeartbeat();
                for (const rack of racks) rack.noteHeartbeat(member);
                if (gym.drawBoolean(0.5)) await answerQuestions(member);
            }
            for (const rack of racks) await rack.endVisit();
        };
        while (trueSets.length <= SET_COUNT) {
            await runDay();
            const hasOutage = racks.some((rack) => rack.getNetworkState() === 'offline');
            if (hasOutage) gym.countFault('outage of 8 days');
            clock.advanceTime(hasOutage ? 8 * DAY_MS : 12 * HOUR_MS);
            await server.services.maintenance.runCleanup();
        }

        for (const { kiosk } of racks) {
            for (let attempt = 0; attempt < MAX_FLUSH_COUNT; attempt++) {
                await kiosk.setNetworkEnabled(true);
            }
            expect(kiosk.getScreenState().setCounts.queued).toBe(0);
        }
        const copies = new Map(trueSets.map((trueSet) => [trueSet, []]));
        for (const owner of gym.members) {
            await answerQuestions(owner);
            for (const set of await owner.listSets()) {
                copies
                    .get(findTrueSet(set.id))
                    .push({ ...uploadsBySetId.get(set.id), ...set, owner });
            }
        }

        const violations = trueSets.flatMap((set) => {
            const violation = findViolation(set, copies.get(set), askedSets.has(set));
            return violation ? `${set.time}, ${set.exercise} ${set.loadKg}: ${violation}` : [];
        });
        const countExemptSets = (reason) =>
            trueSets.filter(
                (set) =>
                    set.exemption?.reason === reason &&
                    copies.get(set).some(({ owner }) => owner !== set.lifter),
            ).length;
        await annotate(
            JSON.stringify({
                sets: trueSets.length,
                'sets without a scan': trueSets.filter(({ isLinked }) => !isLinked).length,
                'counted in the first 10 minutes': countExemptSets('first 10 minutes'),
                'counted at the same weight': countExemptSets('same weight'),
                questions: askedSets.size,
                ...gym.faultCounts,
            }),
        );
        expect(violations).toEqual([]);
        expect(Object.entries(gym.faultCounts).filter(([, count]) => count === 0)).toEqual([]);
    },
);
