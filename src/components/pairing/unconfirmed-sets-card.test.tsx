import {
    createTestApp,
    expectText,
    FAULTS,
    pressButton,
    startFakeGateway,
} from '@solemap/dev/app/testing';
import { createAccount } from '@solemap/dev/testing/account';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

const QUESTION = 'Were these yours?';

/** An offline kiosk stamps sets of 3, 4 and 5 reps for a friend, after the user has scanned it. */
const launchWithQuestion = async () => {
    const app = await createTestApp();
    const { account, kiosk, server } = app;
    const friend = await createAccount(server, 'friend@solemap.test');
    await kiosk.pairAccount(friend);
    await kiosk.postSet();
    const { nonce } = await kiosk.createNonce();
    await kiosk.setSwitches({ isNetworkEnabled: false });
    await account.api.post('/pairings', { nonce, mode: 'squat', loadKg: 100 });
    server.clock.advanceTime(30_000);
    for (const reps of [3, 4, 5]) await kiosk.postSet({ reps });
    await kiosk.setSwitches({ isNetworkEnabled: true });

    const gateway = await startFakeGateway(app.services);
    await app.launchSignedIn('/live');
    await screen.findByText(QUESTION);
    const { sets } = (await account.api.get('/unconfirmed-sets')).data;
    const setPaths: string[] = sets.map(({ id }: { id: string }) => `/unconfirmed-sets/${id}`);
    return { ...app, friend, gateway, setPaths };
};

const expectNoQuestion = () =>
    waitFor(() => expect(screen.queryAllByText(QUESTION).length).toBe(0));

test('says that another user kept a selected set first', async () => {
    const { friend, setPaths } = await launchWithQuestion();
    await pressButton('Choose');
    for (const name of [/3 reps/, /5 reps/]) {
        await userEvent.press(await screen.findByRole('checkbox', { name }));
    }

    await friend.api.post(`${setPaths[0]}/confirm`, {});
    await pressButton('Keep 2 of 3');

    await expectText(/^1 set added to your history\. 1 set was already kept by someone else/);
    await expectText('Session volume: 500 kg');
    await expectNoQuestion();
    expect((await friend.api.get('/unconfirmed-sets')).data.sets).toMatchObject([{ reps: 4 }]);
});

test('keeps asking about the sets from a failure on, and verifies a lost response', async () => {
    const { gateway, setPaths } = await launchWithQuestion();

    gateway.injectFault(FAULTS.unavailable, `POST ${setPaths[1]}/confirm`);
    await pressButton('Keep all');
    await expectText(/^Solemap is unavailable/);
    await expectText('Session volume: 300 kg');
    expect(screen.getAllByText(/^Squat · \d reps$/)).toHaveLength(2);

    gateway.injectFault(FAULTS.lostResponse, `POST ${setPaths[1]}/confirm`);
    await pressButton('Keep all');
    await expectText('2 sets added to your history.');
    await expectText('Session volume: 1,200 kg');
    await expectNoQuestion();
});

test('rejects every set, also when a response is lost', async () => {
    const { account, gateway, setPaths } = await launchWithQuestion();
    gateway.injectFault(FAULTS.lostResponse, `DELETE ${setPaths[0]}`);

    await pressButton('Choose');
    await pressButton('None were mine');

    await expectText('Nothing was added to your history.');
    await expectNoQuestion();
    expect((await account.api.get('/unconfirmed-sets')).data.sets).toEqual([]);
    expect((await account.api.get('/sets')).data.sets).toEqual([]);
});

test('withdraws the question once another user has kept every set', async () => {
    const { friend, setPaths } = await launchWithQuestion();

    for (const path of setPaths) await friend.api.post(`${path}/confirm`, {});

    await expectNoQuestion();
});

test('shows the saved question offline, with its answers disabled', async () => {
    const { gateway, launch } = await launchWithQuestion();

    gateway.injectFault(FAULTS.reset);
    await launch('/live');

    await waitFor(() => expect(screen.getByRole('button', { name: 'Keep all' })).toBeDisabled());
});
