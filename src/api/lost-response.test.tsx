import {
    createTestApp,
    expectOnScreen,
    expectText,
    FAULTS,
    fillFields,
    pressButton,
    startFakeGateway,
} from '@solemap/dev/app/testing';
import { screen, waitFor } from '@testing-library/react-native';

const NETWORK_ERROR = 'No connection. Check your network and try again.';
const UNCONFIRMED_ERROR = `${NETWORK_ERROR} It may already have gone through.`;

const createApp = async () => {
    const app = await createTestApp();
    const gateway = await startFakeGateway(app.services);
    return {
        ...app,
        gateway,
        dropResponse: (route: string) => gateway.injectFault(FAULTS.lostResponse, route),
        /** The server handles `route`, and is unreachable from then on. */
        startOutageAt: (route: string) =>
            gateway.injectFault((response, forward) => {
                gateway.injectFault(FAULTS.reset);
                FAULTS.lostResponse(response, forward);
            }, route),
    };
};

describe('account deletion', () => {
    const confirmDeletion = async () => {
        await pressButton('Request data deletion');
        await pressButton('Delete account');
    };

    test('is reported as requested when its response is lost', async () => {
        const app = await createApp();
        app.dropResponse('POST /me/deletion');
        await app.launchSignedIn('/settings');

        await confirmDeletion();

        await expectText('Deletion requested');
    });

    test('is reported as requested after an outage and a relaunch', async () => {
        const app = await createApp();
        app.startOutageAt('POST /me/deletion');
        await app.launchSignedIn('/settings');
        await confirmDeletion();
        await expectText(UNCONFIRMED_ERROR);

        app.gateway.clearFault();
        await app.launch();

        await expectText('Deletion requested');
    });

    test('is not inferred from a later revocation when its request was lost', async () => {
        const { account, gateway, launchSignedIn } = await createApp();
        gateway.injectFault(FAULTS.reset, 'POST /me/deletion');
        await launchSignedIn('/settings');
        await confirmDeletion();
        await expectText(NETWORK_ERROR);

        const { password } = account;
        await account.api.put('/me/password', { currentPassword: password, password });
        await pressButton('Delete account');

        await expectText('You were signed out');
    });
});

describe('a password change', () => {
    const submitChange = async (app: Awaited<ReturnType<typeof createApp>>) => {
        await app.launchSignedIn('/account/password');
        await fillFields({
            'Current password': app.account.password,
            'New password': 'another-password',
        });
        await pressButton('Save');
    };

    test('is reported as done when its response is lost', async () => {
        const app = await createApp();
        app.dropResponse('PUT /me/password');

        await submitChange(app);

        await expectText('Password changed');
    });

    test('is reported as done when it is repeated after an outage', async () => {
        const app = await createApp();
        app.startOutageAt('PUT /me/password');
        await submitChange(app);
        await expectText(UNCONFIRMED_ERROR);

        app.gateway.clearFault();
        await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled());
        await pressButton('Save');

        await expectText('Password changed');
    });
});

test('a password reset whose response is lost signs in', async () => {
    const { account, server, launch, dropResponse } = await createApp();
    dropResponse('POST /auth/password-resets/confirm');
    await launch('/forgot-password');
    await fillFields({ 'E-mail': account.email });
    await pressButton('Send code');
    await screen.findByLabelText('Code');
    const [resetCode] = (await server.mailbox.takeMail(account.email)).text.match(/\w{5}-\w{5}/)!;

    await fillFields({ Code: resetCode, 'New password': 'another-password' });
    await pressButton('Set password');

    await expectOnScreen(() => screen.getByRole('heading', { name: 'Home' }));
});

test('a sign-up whose response is lost signs in', async () => {
    const app = await createApp();
    app.dropResponse('POST /auth/signup');
    await app.launch('/sign-up');

    await fillFields({ 'E-mail': 'new@solemap.test', Password: 'new-password' });
    await pressButton('Create account');

    await expectOnScreen(() => screen.getByRole('heading', { name: 'Home' }));
});

test('a profile change whose response is lost is reported as saved', async () => {
    const app = await createApp();
    app.dropResponse('PATCH /me');
    await app.launchSignedIn('/account/profile');

    await fillFields({ 'Body weight': '80,5' });
    await pressButton('Save');

    await expectText('Profile saved');
});

test('changes to a workout whose responses are lost are reported as done', async () => {
    const { account, kiosk, launch, launchSignedIn, dropResponse } = await createApp();
    const pairing = await kiosk.pairAccount(account, { mode: 'pt' });
    await kiosk.postSet();
    const { setId, sessionId } = await kiosk.postSet();
    await launchSignedIn(`/sets/${setId}`);

    dropResponse(`PATCH /sets/${setId}`);
    await pressButton('Set actions');
    await pressButton(/Mark as warm-up/);
    await expectText('Marked as warm-up');

    dropResponse(`DELETE /sets/${setId}`);
    await pressButton('Set actions');
    await pressButton('Delete set');
    await pressButton('Delete');
    await expectText('Set deleted');

    await launch(`/sessions/${sessionId}`);
    dropResponse(`PATCH /sessions/${sessionId}`);
    await fillFields({ 'Coach note for this session': 'Heels down ' });
    await pressButton('Save');
    await expectText('Coach note saved');

    dropResponse(`DELETE /sessions/${sessionId}`);
    await pressButton('Delete session');
    await pressButton('Delete');
    await expectText('Session deleted');

    await launch('/live');
    dropResponse(`PATCH /pairings/${pairing.id}`);
    await pressButton('Change mode');
    await pressButton('Confirm');
    await screen.findByRole('button', { name: 'End session' });

    dropResponse(`DELETE /pairings/${pairing.id}`);
    await pressButton('End session');
    await expectText('Session ended');
});
