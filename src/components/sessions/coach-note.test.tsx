import {
    createTestApp,
    expectOnScreen,
    FAULTS,
    fillFields,
    pressButton,
    startFakeGateway,
} from '@solemap/dev/app/testing';
import { screen, waitFor } from '@testing-library/react-native';

const FIELD_LABEL = 'Coach note for this session';

const openSession = async () => {
    const app = await createTestApp();
    const [{ id }] = await app.account.seedSessions([
        {
            mode: 'pt',
            coachNote: 'First',
            sets: [{ recordedAt: new Date(2024, 5, 10, 18), loadKg: 60 }],
        },
    ]);
    const path = `/sessions/${id}`;
    const gateway = await startFakeGateway(app.services);
    await app.launchSignedIn(path);
    await pressButton(/^Edit coach note/);
    await screen.findByDisplayValue('First');
    const fetchNote = async () => (await app.account.api.get(path)).data.coachNote;
    return { ...app, gateway, path, fetchNote };
};

test.each([
    ['Keep mine', 'Mine'],
    ['Discard mine', 'Newer'],
])(
    'shows a note that was saved during its request, and %s gives %j',
    async (choice, expectedNote) => {
        const { account, gateway, path, fetchNote } = await openSession();
        const heldRequest = gateway.holdRequest(`PATCH ${path}`);
        await fillFields({ [FIELD_LABEL]: 'Mine' });
        await pressButton('Save');
        const releaseRequest = await heldRequest;

        await account.api.patch(path, { coachNote: 'Newer' });
        releaseRequest();

        await expectOnScreen(() => screen.getByText('Newer'));
        expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Mine');
        expect(await fetchNote()).toBe('Newer');

        await pressButton(choice);
        await waitFor(async () => expect(await fetchNote()).toBe(expectedNote));
        expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue(expectedNote);
    },
);

test('Sign out asks about a draft, which saves by itself after the outage', async () => {
    const { gateway, launch, fetchNote } = await openSession();
    gateway.injectFault(FAULTS.reset);
    await fillFields({ [FIELD_LABEL]: 'Mine' });
    await launch('/settings');

    await pressButton('Sign out');
    await expectOnScreen(() => screen.getByText('A coach note is not saved yet'));
    await pressButton('Cancel');
    gateway.clearFault();

    await waitFor(async () => expect(await fetchNote()).toBe('Mine'));
});
