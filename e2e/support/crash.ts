import type { TestAccount } from '../../dev/testing/account';
import type { AppDriver } from './app-driver';
import { DEFAULT_SET } from './fixtures';

/** Opens a saved set that matches its schema but lacks its reps' metrics. Block the API first. */
export const openCrashingSet = async (app: AppDriver, account: TestAccount): Promise<void> => {
    const [{ sets }] = await account.seedSessions([{ sets: [DEFAULT_SET] }]);
    const { data: set } = await account.api.get(`/sets/${sets[0].id}?frames=false`);
    set.analysis.metrics.perRep = [];
    await app.writeStorage({ [`account\\query:set:${set.id}`]: JSON.stringify(set) });
    await app.launchSignedIn(account, `/sets/${set.id}`);
};
