import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { waitForInteractiveScreen } from './actions';

const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const findViolations = async (page: Page): Promise<object[]> => {
    // axe skips the contrast check of text under an overlay.
    await waitForInteractiveScreen(page);
    const { violations } = await new AxeBuilder({ page }).withTags(WCAG_22_AA_TAGS).analyze();
    return violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => ({ rule: id, html, failureSummary })),
    );
};

/** Retries, because text has a lower contrast while its screen or dialog fades in. */
export const expectNoAxeViolations = (page: Page): Promise<void> =>
    expect.poll(() => findViolations(page), 'axe violations').toEqual([]);
