import { createTransport } from 'nodemailer';

export interface Mail {
    to: string;
    subject: string;
    text: string;
}

export interface Mailer {
    sendMail(mail: Mail): Promise<unknown>;
}

export const createSmtpMailer = (smtpUrl: string, from: string): Mailer => {
    const transport = createTransport(smtpUrl);
    return { sendMail: (mail) => transport.sendMail({ ...mail, from }) };
};
