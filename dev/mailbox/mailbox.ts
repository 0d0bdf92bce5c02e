import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { normalizeNonce } from '@solemap/core';
import { createSmtpMailer, type Mail, type Mailer } from '@solemap/server/mailer';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST } from '../server/addresses';

const DELIVERY_TIMEOUT_MS = 15_000;

export interface Mailbox {
    smtpUrl: string;
    /** The production SMTP mailer, connected to this mailbox. */
    mailer: Mailer;
    /** The mails that were received and not taken, oldest first. */
    mails: Mail[];
    /** Waits for a mail to `recipient`, and removes it from `mails`. */
    takeMail(recipient: string): Promise<Mail>;
    close(): Promise<void>;
}

export const getResetCode = ({ text }: Mail): string => {
    const resetCode = text.split('\n').find(normalizeNonce);
    if (!resetCode) throw new Error('The mail text has no line with a reset code');
    return resetCode;
};

/** Starts an SMTP server on a free loopback port. It keeps each mail and forwards none. */
export const startMailbox = async (onMail?: (mail: Mail) => void): Promise<Mailbox> => {
    const mails: Mail[] = [];
    const events = new EventEmitter();
    const server = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        onData: (stream, { envelope }, done) => {
            simpleParser(stream).then(({ subject = '', text = '' }) => {
                for (const { address } of envelope.rcptTo) {
                    const mail = { to: address, subject, text };
                    mails.push(mail);
                    onMail?.(mail);
                }
                events.emit('mail');
                done();
            }, done);
        },
    });
    const socketServer = server.listen(0, LOOPBACK_HOST);
    await once(socketServer, 'listening');
    const smtpUrl = `smtp://${LOOPBACK_HOST}:${(socketServer.address() as AddressInfo).port}`;

    return {
        smtpUrl,
        mailer: createSmtpMailer(smtpUrl, 'Solemap <no-reply@solemap.test>'),
        mails,
        takeMail: async (recipient) => {
            const signal = AbortSignal.timeout(DELIVERY_TIMEOUT_MS);
            const findMailIndex = (): number => mails.findIndex(({ to }) => to === recipient);
            while (findMailIndex() < 0) await once(events, 'mail', { signal });
            return mails.splice(findMailIndex(), 1)[0];
        },
        close: () => new Promise((resolve) => server.close(resolve)),
    };
};
