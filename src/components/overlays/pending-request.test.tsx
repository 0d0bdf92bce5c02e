import {
    createTestApp,
    expectOnScreen,
    fillFields,
    pressButton,
    startFakeGateway,
} from '@solemap/dev/app/testing';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

test.each([
    {
        path: '/sets/:setId',
        route: 'DELETE /sets/:setId',
        buttonLabels: ['Delete set', 'Delete'],
        expectedText: 'Set and session deleted',
    },
    {
        path: '/sessions/:sessionId',
        route: 'DELETE /sessions/:sessionId',
        buttonLabels: ['Delete session', 'Delete'],
        expectedText: 'Session deleted',
    },
    {
        path: '/settings',
        route: 'POST /me/deletion',
        buttonLabels: ['Request data deletion', 'Delete account'],
        expectedText: 'Deletion requested',
    },
])(
    'a dialog cannot be canceled while $route is in flight',
    async ({ path, route, buttonLabels, expectedText }) => {
        const { account, kiosk, services, launchSignedIn } = await createTestApp();
        await kiosk.pairAccount(account);
        const { setId, sessionId } = await kiosk.postSet();
        const insertIds = (text: string) =>
            text.replace(':setId', setId).replace(':sessionId', sessionId);
        const heldRequest = (await startFakeGateway(services)).holdRequest(insertIds(route));
        await launchSignedIn(insertIds(path));

        for (const label of buttonLabels) await pressButton(label);
        const releaseRequest = await heldRequest;

        await waitFor(() => expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled());
        await userEvent.press(screen.getByTestId('modal-backdrop'));
        expect(screen.getByTestId('modal')).toHaveProp('pointerEvents', 'auto');
        releaseRequest();
        await expectOnScreen(() => screen.getByText(expectedText));
    },
);

test('Profile offers no Discard while its save is in flight', async () => {
    const { account, services, launchSignedIn } = await createTestApp();
    const heldRequest = (await startFakeGateway(services)).holdRequest('PATCH /me');
    await launchSignedIn('/account/profile');
    await fillFields({ 'Body weight': '80,5' });
    await pressButton('Save');
    const releaseRequest = await heldRequest;

    await pressButton('Back');

    await expectOnScreen(() => screen.getByText('Still saving. One moment.'));
    expect(screen.queryByText('Discard your changes?')).toBeNull();
    releaseRequest();
    await expectOnScreen(() => screen.getByText('Profile saved'));
    expect((await account.api.get('/me')).data.bodyWeightKg).toBe(80.5);
});
