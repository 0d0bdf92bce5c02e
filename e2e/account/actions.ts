import { expect, type Locator, type Page } from '@playwright/test';

export const getField = (page: Page, name: string): Locator =>
    page.getByRole('textbox', { name, exact: true });

export const getOfflineBanner = (page: Page): Locator =>
    page.getByRole('status').getByText('Offline — showing saved data');

export const pressButton = (page: Page, name: string): Promise<void> =>
    page.getByRole('button', { name }).click();

export const openTab = (page: Page, name: string): Promise<void> =>
    page.getByRole('tab', { name }).click();

export const expectScreen = (page: Page, name: string): Promise<void> =>
    expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();

export const submitSignIn = async (
    page: Page,
    { email, password }: { email: string; password: string },
): Promise<void> => {
    await getField(page, 'E-mail').fill(email);
    await getField(page, 'Password').fill(password);
    await pressButton(page, 'Sign in');
};

/** The keys of the tokens and of every MMKV entry that belongs to a user. */
export const listUserStorageKeys = (page: Page): Promise<string[]> =>
    page.evaluate(() => Object.keys(localStorage).filter((key) => !key.startsWith('device\\')));
