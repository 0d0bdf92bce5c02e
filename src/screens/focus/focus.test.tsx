import { createTestApp, expectOnScreen, FAULTS, startFakeGateway } from '@solemap/dev/app/testing';
import { screen, userEvent } from '@testing-library/react-native';

test('keeps the choice after a failed save, and shows it on Home after a retry', async () => {
    const { account, services, launchSignedIn } = await createTestApp();
    const gateway = await startFakeGateway(services);
    await launchSignedIn();
    await userEvent.press(await screen.findByText('Choose a focus'));
    await userEvent.press(await screen.findByRole('radio', { name: 'Heel share' }));

    gateway.injectFault(FAULTS.unavailable, 'PATCH /me');
    await userEvent.press(screen.getByRole('button', { name: 'Save' }));
    await expectOnScreen(() => screen.getByText(/Solemap is unavailable/));
    gateway.clearFault();
    await userEvent.press(screen.getByRole('button', { name: 'Save' }));

    await expectOnScreen(() => screen.getByText('6 more sessions needed'));
    expect((await account.api.get('/me')).data.focus).toMatchObject({ measure: 'heel' });
});

test('closes after a save whose response was lost', async () => {
    const { services, launchSignedIn } = await createTestApp();
    const gateway = await startFakeGateway(services);
    await launchSignedIn();
    await userEvent.press(await screen.findByText('Choose a focus'));

    gateway.injectFault((response, forward) => {
        gateway.clearFault();
        FAULTS.lostResponse(response, forward);
    }, 'PATCH /me');
    await userEvent.press(await screen.findByRole('button', { name: 'Save' }));

    await expectOnScreen(() => screen.getByText('6 more sessions needed'));
});

test('shows a focus that starts in a later month', async () => {
    const { account, launchSignedIn } = await createTestApp();
    const focus = { exercise: 'deadlift', measure: 'speed', startDay: '2099-03-02' };
    await account.api.patch('/me', { focus });
    await launchSignedIn();

    await expectOnScreen(() => screen.getByText('6 more sessions needed'));
    expect(screen.getByText(/Deadlift · Speed, from 2 Mar 2099/)).toBeOnTheScreen();
});
