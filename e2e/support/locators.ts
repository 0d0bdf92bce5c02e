import type { Locator, Page } from '@playwright/test';

/** A string matches any part of the accessible name, in any letter case. */
export const getButton = (scope: Page | Locator, name: string | RegExp): Locator =>
    scope.getByRole('button', { name });

export const getExactButton = (page: Page, name: string): Locator =>
    page.getByRole('button', { name, exact: true });

export const getField = (page: Page, name: string): Locator =>
    page.getByRole('textbox', { name, exact: true });

export const getCoachNoteField = (page: Page): Locator =>
    getField(page, 'Coach note for this session');

/** `name` is the label with its value, such as "Volume: 300 kg". */
export const getMetric = (page: Page, name: string): Locator =>
    page.getByRole('group', { name, exact: true });

export const getOfflineBanner = (page: Page): Locator =>
    page.getByRole('status').getByText('Offline — showing saved data');
