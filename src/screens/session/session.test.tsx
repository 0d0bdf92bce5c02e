import {
    createTestApp,
    expectOnScreen,
    FAULTS,
    pressButton,
    startFakeGateway,
} from '@solemap/dev/app/testing';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Platform, Share } from 'react-native';

test('lists the sets, and saves a coach note that was drafted before a relaunch', async () => {
    const app = await createTestApp();
    const [{ id }] = await app.account.seedSessions([
        { mode: 'pt', sets: [{ recordedAt: new Date(2024, 5, 10, 18), loadKg: 60 }] },
    ]);
    await app.launchSignedIn(`/sessions/${id}`);
    await expectOnScreen(() => screen.getByRole('button', { name: /^Set 1 · Squat · 60\skg/ }));

    await userEvent.paste(screen.getByLabelText('Coach note for this session'), ' Heels down ');
    await app.launch(`/sessions/${id}`);

    await waitFor(async () =>
        expect((await app.account.api.get(`/sessions/${id}`)).data.coachNote).toBe('Heels down'),
    );
});

test('titles a set from its row while the set loads', async () => {
    const app = await createTestApp();
    const gateway = await startFakeGateway(app.services);
    await app.account.seedSessions([
        { sets: [{ recordedAt: new Date(2024, 5, 10, 18), loadKg: 60 }] },
    ]);
    await app.launchSignedIn('/history?day=2024-06-10');
    await pressButton(/^Squat · 1 set/);
    gateway.injectFault(FAULTS.silence);

    await pressButton(/^Set 1 · 60\skg/);

    await expectOnScreen(() => screen.getByRole('heading', { name: /^60\skg ×\s5/ }));
});

describe('sharing', () => {
    const openSummary = async () => {
        const app = await createTestApp();
        const gateway = await startFakeGateway(app.services);
        const [{ id }] = await app.account.seedSessions([
            { sets: [{ recordedAt: new Date(2024, 5, 10, 18), loadKg: 60 }] },
        ]);
        // As on iOS after the user cancels inside the chosen app.
        const share = jest.spyOn(Share, 'share').mockReturnValue(new Promise(() => {}));
        share.mockClear();
        await app.launchSignedIn(`/sessions/${id}`);

        const shareSummary = async () => {
            share.mockClear();
            await pressButton('Share summary');
            await waitFor(() => expect(share).toHaveBeenCalledTimes(1));
            return share.mock.calls[0][0];
        };
        const fetchPage = ({ url, message }: { url?: string; message?: string }) =>
            app.account.api.get(/\/shared\/.*/.exec(url ?? message!)![0], { validateStatus: null });
        const linksPath = `/sessions/${id}/share-links`;
        return { app, id, gateway, share, shareSummary, fetchPage, linksPath };
    };

    test("puts the link in the one field that the platform's sheet reads, repeatedly", async () => {
        const { shareSummary, fetchPage } = await openSummary();

        await shareSummary();
        const content = await shareSummary();

        expect(Object.keys(content)).toEqual([Platform.OS === 'ios' ? 'url' : 'message']);
        expect((await fetchPage(content)).data).toMatch(/10\sJun\s2024,\s18:00.*60\skg ×\s5/);
    });

    test('reports a failure, and opens no sheet', async () => {
        const { gateway, share, linksPath } = await openSummary();
        gateway.injectFault(FAULTS.unavailable, `POST ${linksPath}`);

        await pressButton('Share summary');

        await expectOnScreen(() => screen.getByRole('alert'));
        expect(share).not.toHaveBeenCalled();
    });

    test('creates one link for two taps during a slow response', async () => {
        const { gateway, share, linksPath } = await openSummary();
        const heldRequest = gateway.holdRequest(`POST ${linksPath}`);

        await pressButton('Share summary');
        await pressButton('Share summary');
        (await heldRequest)();

        await waitFor(() => expect(share).toHaveBeenCalledTimes(1));
        expect(gateway.countRequests(`POST ${linksPath}`)).toBe(1);
    });

    test('closes a session that another phone has deleted', async () => {
        const { app, id } = await openSummary();
        await screen.findByText('No visit to compare with in the 12 weeks before');
        await app.account.api.delete(`/sessions/${id}`);

        await pressButton('Share summary');

        await expectOnScreen(() => screen.getByText('That session was already deleted'));
    });

    test('says that sharing stopped only once the server confirms it', async () => {
        const { gateway, shareSummary, fetchPage, linksPath } = await openSummary();
        const content = await shareSummary();
        await pressButton('Session actions');
        await pressButton(/^Stop sharing/);

        gateway.injectFault(FAULTS.unavailable, `DELETE ${linksPath}`);
        await pressButton(/^Stop sharing$/);
        await expectOnScreen(() => screen.getByRole('alert'));
        expect((await fetchPage(content)).status).toBe(200);

        gateway.injectFault((response, forward) => {
            gateway.clearFault();
            FAULTS.lostResponse(response, forward);
        }, `DELETE ${linksPath}`);
        await pressButton(/^Stop sharing$/);
        await expectOnScreen(() => screen.getByText('Sharing stopped'));
        expect((await fetchPage(content)).status).toBe(404);
    });
});
