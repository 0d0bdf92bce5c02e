import { expect, type Page } from '@playwright/test';

import { getButton, getField } from './locators';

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
