import type { Page } from '@playwright/test';

import type { TestAccount } from '../../dev/testing/account';

const BLANK_PATH = '/blank';

/** Launches the app. In a browser, localStorage holds both the tokens and MMKV's values. */
export class AppDriver {
    constructor(private readonly page: Page) {}

    /** Starts the app at `path` on whatever it has stored, so a second call is a relaunch. */
    async launch(path = '/'): Promise<void> {
        await this.page.goto(path);
    }

    async launchSignedIn(account: TestAccount, path = '/'): Promise<void> {
        await this.writeStorage({
            'solemap.tokens': JSON.stringify(await account.createTokens()),
            'account\\userId': account.user.id,
        });
        await this.launch(path);
    }

    /** Closes the app and writes `entries`. An MMKV key has the form `<instance id>\<key>`. */
    async writeStorage(entries: Record<string, string>): Promise<void> {
        await this.page.route(BLANK_PATH, (route) => route.fulfill({ contentType: 'text/html' }), {
            times: 1,
        });
        await this.page.goto(BLANK_PATH);
        await this.page.evaluate((items) => void Object.assign(localStorage, items), entries);
    }
}
