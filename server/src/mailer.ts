import { createTransport } from 'nodemailer';

import { SECOND_MS } from './time';

/** Nodemailer's defaults, of up to 10 minutes, would leave a reset code no time for a retry. */
const SMTP_TIMEOUT_MS = 15 * SECOND_MS;

export interface Mail {
    to: string;
    subject: string;
    text: string;
}

export interface Mailer {
    sendMail(mail: Mail): Promise<unknown>;
    /** Connects and authenticates, and sends nothing. */
    checkConnection(): Promise<unknown>;
}

export const createSmtpMailer = (smtpUrl: string, from: string): Mailer => {
    const transport = createTransport({
        url: smtpUrl,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
    });
    return {
        sendMail: (mail) => transport.sendMail({ ...mail, from }),
        checkConnection: () => transport.verify(),
    };
};
