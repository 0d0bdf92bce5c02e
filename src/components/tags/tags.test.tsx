import {
    createTestApp,
    expectOnScreen,
    expectText,
    FAULTS,
    fillFields,
    pressButton,
    startFakeGateway,
} from '@solemap/dev/app/testing';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

const createTaggedSet = async (tags: string[]) => {
    const app = await createTestApp();
    const { api } = app.account;
    const [session] = await app.account.seedSessions([
        { sets: [{ recordedAt: new Date(2024, 5, 10, 18), loadKg: 60 }] },
    ]);
    const setPath = `/sets/${session.sets[0].id}`;
    await api.patch(setPath, { tags });
    const storedTags: { id: string; name: string }[] = (await api.get('/tags')).data.tags;
    return {
        ...app,
        setPath,
        gateway: await startFakeGateway(app.services),
        getTagPath: (name: string) => `/tags/${storedTags.find((tag) => tag.name === name)!.id}`,
        fetchSetTags: async () => (await api.get(`${setPath}?frames=false`)).data.tags,
    };
};

const addTag = async (text: string) => {
    await fillFields({ 'New tag': text });
    await pressButton('Add this tag');
};

const toggleTag = async (name: string) =>
    userEvent.press(await screen.findByRole('checkbox', { name }));

test('names each limit, keeps the typed text, and reuses a tag in another letter case', async () => {
    const app = await createTaggedSet(['Belt', 'Heeled shoes', 'Paused', 'Tempo', 'Wide']);
    await app.launchSignedIn(`${app.setPath}/edit`);
    await pressButton('Add a tag');

    await addTag('a'.repeat(25));
    await expectText('A tag can have at most 24 characters.');
    await addTag('🏋'.repeat(24));
    await expectText('A set can have at most 5 tags. Turn one off first.');

    await toggleTag('Wide');
    await pressButton('Add this tag');
    await toggleTag('Heeled shoes');
    await addTag('  HEELED   Shoes ');
    expect(screen.getAllByRole('checkbox', { name: /heeled/i })).toHaveLength(1);
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Add a tag' });
    await pressButton('Save');

    await expectText('Set updated');
    const expectedTags = ['Belt', 'Paused', 'Tempo', '🏋'.repeat(24), 'Heeled shoes'];
    expect(await app.fetchSetTags()).toEqual(expectedTags);
});

test('says that the tags of the next set were not saved, and retries them', async () => {
    const app = await createTaggedSet(['Belt']);
    const { id } = await app.kiosk.pairAccount(app.account);
    await app.launchSignedIn('/live');
    app.gateway.injectFault(FAULTS.unavailable, `PATCH /pairings/${id}`);

    await pressButton('Add a tag');
    await toggleTag('Belt');
    await pressButton('Save');
    await expectText('The tags were not changed.');
    expect(screen.queryAllByRole('checkbox', { name: 'Belt' })).toHaveLength(0);

    app.gateway.clearFault();
    await pressButton('Retry');
    await waitFor(async () =>
        expect((await app.account.api.get('/pairings/active')).data.pairing.tags).toEqual(['Belt']),
    );
});

test('announces a merge, and reports it and a deletion after a lost response', async () => {
    const app = await createTaggedSet(['Belt', 'Heeld', 'Heeled']);
    await app.launchSignedIn('/tags');

    app.gateway.injectFault(FAULTS.lostResponse, `PATCH ${app.getTagPath('Heeld')}`);
    await pressButton('Heeld');
    await pressButton('Rename tag');
    await fillFields({ Name: '  ' });
    await pressButton('Save');
    await expectText('Enter a name.');
    await fillFields({ Name: 'heeled ' });
    await expectText(/^“Heeled” already exists/);
    await pressButton('Merge');
    await expectText('Tags merged');

    app.gateway.injectFault(FAULTS.lostResponse, `DELETE ${app.getTagPath('Belt')}`);
    await pressButton('Belt');
    await pressButton('Delete tag');
    await pressButton('Delete');
    await expectText('Tag deleted');

    expect(await app.fetchSetTags()).toEqual(['Heeled']);
});

test('a saved set has the new name of its tag offline', async () => {
    const app = await createTaggedSet(['Heeld']);
    await app.launchSignedIn(`${app.setPath}/edit`);
    await screen.findByRole('checkbox', { name: 'Heeld' });
    await app.launch('/tags');
    await pressButton('Heeld');
    await pressButton('Rename tag');
    await fillFields({ Name: 'Heeled' });
    await pressButton('Save');
    await expectText('Tag renamed');

    app.gateway.injectFault(FAULTS.reset);
    await app.launch(`${app.setPath}/edit`);

    await expectOnScreen(() => screen.getByRole('checkbox', { name: 'Heeled', checked: true }));
});
