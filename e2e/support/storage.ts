import type { Page } from '@playwright/test';

/** Every key and value that the app has stored, as JSON. */
export const readStorage = (page: Page): Promise<string> =>
    page.evaluate(() => JSON.stringify(localStorage));

/** The keys of the tokens and of every MMKV entry that belongs to a user. */
export const listUserStorageKeys = (page: Page): Promise<string[]> =>
    page.evaluate(() => Object.keys(localStorage).filter((key) => !key.startsWith('device\\')));
