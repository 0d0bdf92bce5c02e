export { expect } from '@playwright/test';

export { createAccount } from '../../dev/testing/account';
export { expectNoAxeViolations } from './accessibility';
export * from './actions';
export { DEFAULT_SET, test } from './fixtures';
export * from './locators';
export { captureScreen } from './screenshots/capture-screen';
export { applyFontScale } from './screenshots/font-scale';
export * from './storage';
