import { ApiError } from '@/api/errors';
import { UnconfirmedChangeError } from '@/api/lost-response';

import { i18n } from './i18n';

/** Says in the user's words why a call failed. */
export const describeError = (error: Error | null | undefined): string | undefined => {
    if (!error) return undefined;
    if (error instanceof UnconfirmedChangeError) {
        return `${describeError(error.cause as Error)} ${i18n.t('error.unconfirmed')}`;
    }
    if (!(error instanceof ApiError)) return i18n.t('error.unknown');
    if (error.code !== 'rate_limited') return i18n.t(`error.${error.code}`);
    return i18n.t('error.rate_limited', { count: Math.ceil((error.retryAfterSeconds ?? 60) / 60) });
};
