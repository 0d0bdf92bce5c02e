import { describe, expect, it } from 'vitest';

import { getOutcome, setUpServer, STORAGE_KINDS } from '../../../testing';
import { startTimeline } from '../../../testing/timeline';

describe.each(STORAGE_KINDS)('tags on %s storage', (kind) => {
    const startServer = setUpServer(kind);
    const startPairing = async () => startTimeline(await startServer());

    /** Stores a set for each list of tags. The pairing keeps the last list. */
    const storeTaggedSets = async (...tagLists) => {
        const timeline = await startPairing();
        const { user, pairingPath, postSetAt } = timeline;
        for (const tags of tagLists) {
            await user.patch(pairingPath, { tags });
            await postSetAt(0);
        }
        const listTags = async () => (await user.get('/tags')).body.tags;
        const getTagPath = async (name) =>
            `/tags/${(await listTags()).find((tag) => tag.name === name).id}`;
        const listSetTags = async () =>
            (await user.pollWorkout()).sessions[0].sets.map(({ tags }) => tags);
        return { ...timeline, listTags, getTagPath, listSetTags };
    };

    it.each([
        ['Wide stance', '  wide \u00a0\tSTANCE\u200b '],
        ['Tacón', 'TACO\u0301N'],
        ['Barfuß', 'BARFUSS'],
        ['Belt', 'Ｂｅｌｔ'],
        ['벨트', '벨트'.normalize('NFD')],
    ])('keeps the spelling %j for %j', async (name, variant) => {
        const { listTags, listSetTags } = await storeTaggedSets([name], [variant], [variant, name]);

        expect(await listSetTags()).toEqual([[name], [name], [name]]);
        expect(await listTags()).toEqual([{ id: expect.any(String), name }]);
    });

    it('takes 5 tags of 24 characters, as text, and refuses more', async () => {
        const { user, pairingPath, listTags, listSetTags } = await storeTaggedSets([
            '🏋'.repeat(24),
            '{"a",b}',
            'NULL',
            "\\'",
            '=1+1',
        ]);

        for (const [tags, message] of [
            [[...'abcdef'], 'tags: Must have at most 5 tags'],
            [['a'.repeat(25)], 'tags.0: Must have at most 24 characters'],
            [['a', ' '], 'tags.1: Must not be empty'],
            [['\0'], 'tags.0: Must not contain a NUL character'],
        ]) {
            expect((await user.patch(pairingPath, { tags })).body.message).toBe(message);
        }
        expect(await listSetTags()).toEqual([['🏋'.repeat(24), '{"a",b}', 'NULL', "\\'", '=1+1']]);
        expect(await listTags()).toHaveLength(5);
    });

    it('edits the tags of one set, and creates one tag for concurrent edits', async () => {
        const { user, listSets, listTags, listSetTags } = await storeTaggedSets(
            ['Flat'],
            ['Flat'],
            ['Flat'],
        );
        const sets = (await listSets()).slice(1);

        await Promise.all(
            sets.map(({ id }) => user.patch(`/sets/${id}`, { tags: ['Heeled', 'Belt'] })),
        );

        expect(await listSetTags()).toEqual([['Flat'], ['Heeled', 'Belt'], ['Heeled', 'Belt']]);
        expect((await listTags()).map(({ name }) => name)).toEqual(['Belt', 'Flat', 'Heeled']);
    });

    it.each(['Heeled', 'HEELS'])('sends a waiting poll the new name %s', async (name) => {
        const { user, getTagPath } = await storeTaggedSets(['heels'], []);
        const { cursor } = await user.pollWorkout();
        const poll = user.get(`/pairings/active/sets?since=${cursor}&timeoutMs=3000`);

        await user.patch(await getTagPath('heels'), { name });

        expect((await poll).body.sessions[0].sets[0].tags).toEqual([name]);
    });

    it('merges into the tag that has the new name, and then treats both as one', async () => {
        const { user, listTags, getTagPath, listSetTags } = await storeTaggedSets(
            ['A'],
            ['B'],
            ['A', 'B'],
        );
        const [, target] = await listTags();

        expect((await user.patch(await getTagPath('A'), { name: 'b' })).body).toEqual(target);
        expect(await listTags()).toEqual([target]);

        await user.patch(await getTagPath('B'), { name: 'C' });
        expect(await listSetTags()).toEqual([['C'], ['C'], ['C']]);
        await user.delete(await getTagPath('C'));
        expect(await listSetTags()).toEqual([[], [], []]);
    });

    it('removes a deleted tag from sets, the pairing and later uploads', async () => {
        const { user, postSetAt, getTagPath, listSetTags } = await storeTaggedSets([
            'Belt',
            'Flat',
        ]);

        await user.delete(await getTagPath('Belt'));
        await postSetAt(0);

        expect(await listSetTags()).toEqual([['Flat'], ['Flat']]);
        expect((await user.pollWorkout()).pairing.tags).toEqual(['Flat']);
    });

    it('creates no tag for a refused change', async () => {
        const { user, pairingPath, listTags } = await storeTaggedSets();
        await user.delete(pairingPath);

        expect(await getOutcome(user.patch(pairingPath, { tags: ['Belt'] }))).toBe(
            '409 pairing_ended',
        );
        expect(await listTags()).toEqual([]);
    });
});
