export { expect } from '@playwright/test';

export { expectNoAxeViolations } from './accessibility';
export { createAccount } from './account';
export { test } from './fixtures';
export { captureScreen } from './screenshots/capture-screen';
