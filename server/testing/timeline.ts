import { MINUTE_MS } from '../src/time';
import type { UserActor } from './actors';
import { getOutcome } from './client';
import { getInstant, type TestServer } from './test-server';

/** Pairs the server's user at minute 0, for squats at 60 kg. Times are minutes since then. */
export const startTimeline = async (server: TestServer) => {
    const { user, kiosk, clock } = server;
    const otherUser = await server.signUp();
    const { id: pairingId } = await user.scanKiosk(kiosk);
    const readStatus = async () => (await kiosk.get('/kiosk/pairing')).body.pairing;
    await readStatus();

    /** Posts a set as a kiosk does that has read nothing since minute 0. */
    const postSetAt = (minute: number, overrides = {}) =>
        kiosk.postSet(pairingId, {
            recordedAt: getInstant(Math.round(minute * MINUTE_MS)),
            mode: 'squat',
            exercise: 'squat',
            loadKg: 60,
            ...overrides,
        });
    const listUnconfirmedIds = async (actor: UserActor): Promise<string[]> =>
        (await actor.get('/unconfirmed-sets')).body.sets.map(({ id }: { id: string }) => id);
    /** Returns who has the set and who is asked, such as `asked user, asked otherUser`. */
    const describeOwners = async (setId: string) => {
        const owners = [];
        for (const [name, actor] of Object.entries({ user, otherUser })) {
            if ((await actor.get(`/sets/${setId}?frames=false`)).status === 200) owners.push(name);
            if ((await listUnconfirmedIds(actor)).includes(setId)) owners.push(`asked ${name}`);
        }
        return owners.join(', ');
    };

    return {
        ...server,
        otherUser,
        pairingId,
        pairingPath: `/pairings/${pairingId}`,
        readStatus,
        postSetAt,
        listUnconfirmedIds,
        describeOwners,
        advanceTo: (minute: number) =>
            server.advanceTime(
                Date.parse(getInstant(minute * MINUTE_MS)) - clock.now().getTime(),
                user,
                otherUser,
            ),
        /** Posts a set, and returns its owners or the refusal. */
        assignSetAt: async (minute: number, overrides = {}) => {
            const response = await postSetAt(minute, overrides);
            return response.status === 201
                ? describeOwners(response.body.setId)
                : getOutcome(response);
        },
        /** Returns the confirmed sets, oldest first. */
        listSets: async (actor = user) => (await actor.get('/sets?limit=100')).body.sets.reverse(),
    };
};
