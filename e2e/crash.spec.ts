import { DEFAULT_SET, expect, expectNoAxeViolations, expectScreen, getButton, test } from './support';

test('a screen that crashes leads back to Home', async ({
    account,
    app,
    monitor,
    network,
    page,
}) => {
    const [{ sets }] = await account.seedSessions([{ sets: [DEFAULT_SET] }]);
    const { data: set } = await account.api.get(`/sets/${sets[0].id}?frames=false`);
    // The set still matches its schema, but Set detail reads the metrics of each rep.
    set.analysis.metrics.perRep = [];
    network.blockApi();
    await app.writeStorage({ [`account\\query:set:${set.id}`]: JSON.stringify(set) });
    await app.launchSignedIn(account, `/sets/${set.id}`);
    await expect(page.getByText('Something went wrong')).toBeVisible();
    await expectNoAxeViolations(page);

    await getButton(page, 'Go to Home').click();

    await expectScreen(page, 'Home');
    // React logs the error that the boundary caught. The crash screen adds none of its own.
    expect(monitor.errors.splice(0)).toEqual([expect.stringContaining('TypeError')]);
});
