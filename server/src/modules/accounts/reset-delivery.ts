import { setTimeout as sleep } from 'node:timers/promises';

import type { Language } from '@solemap/core';
import type { FastifyBaseLogger } from 'fastify';

import type { Mailer } from '../../mailer';
import { SECOND_MS } from '../../time';
import type { IssuedResetCode, PasswordService } from './password-service';
import { createResetMail } from './reset-mail';

const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

interface DeliveryContext {
    mailer: Mailer;
    passwords: PasswordService;
    log: FastifyBaseLogger;
    /** Aborts when the server closes. */
    signal: AbortSignal;
}

interface ResetRequest {
    email: string;
    language: Language;
    /** `null` if no account has `email`. */
    code: IssuedResetCode | null;
}

type Outcome = 'sent' | 'deferred' | 'rejected';

const getOutcome = (attempt: Promise<unknown>, log: FastifyBaseLogger): Promise<Outcome> =>
    attempt.then(
        () => 'sent',
        ({ code, responseCode }) => {
            // The message of an SMTP error quotes the recipient.
            log.error({ code, responseCode }, 'Reset mail delivery failed');
            return responseCode >= 500 ? 'rejected' : 'deferred';
        },
    );

/**
 * Mails the code, and retries for as long as it is valid. The retries are in memory, because the
 * database holds only the code's hash. A first attempt that fails refunds the request.
 */
export const deliverResetCode = async (
    { mailer, passwords, log, signal }: DeliveryContext,
    { email, language, code }: ResetRequest,
): Promise<void> => {
    // An unknown e-mail gets the same refund, or the limit would reveal accounts in an outage.
    const attemptDelivery = (): Promise<Outcome> =>
        getOutcome(
            code
                ? mailer.sendMail(createResetMail(email, code, language))
                : mailer.checkConnection(),
            log,
        );

    let outcome = await attemptDelivery();
    if (outcome !== 'sent') await passwords.refundResetRequest(email);
    for (let retryCount = 0; code && outcome === 'deferred'; retryCount++) {
        const delayMs = Math.min(2 ** retryCount * SECOND_MS, MAX_RETRY_DELAY_MS);
        await sleep(delayMs, undefined, { ref: false });
        // An outage of the database does not end the retries.
        if (signal.aborted || !(await passwords.isResetCodeValid(code).catch(() => true))) return;
        outcome = await attemptDelivery();
    }
};
