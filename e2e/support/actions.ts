import { expect, type Page } from '@playwright/test';

import { getButton, getField } from './locators';

/** A locator's `click` waits for this by itself. Input at coordinates does not. */
export const waitForInteractiveScreen = (page: Page): Promise<void> =>
    page.getByTestId('double-tap-guard').waitFor({ state: 'detached' });

export const openTab = (page: Page, name: string): Promise<void> =>
    page.getByRole('tab', { name }).click();

export const expectScreen = (page: Page, title: string): Promise<void> =>
    expect(page.getByRole('heading', { name: title, level: 1 })).toBeVisible();

export const confirmDeletion = (page: Page): Promise<void> =>
    getButton(page.getByRole('dialog'), 'Delete').click();

export const submitSignIn = async (
    page: Page,
    { email, password }: { email: string; password: string },
): Promise<void> => {
    await getField(page, 'E-mail').fill(email);
    await getField(page, 'Password').fill(password);
    await getButton(page, 'Sign in').click();
};
