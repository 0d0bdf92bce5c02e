/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { Language } from '@solemap/core';
import type { FastifyReply } from 'fastify';

import { negotiateLanguage } from '../language';
import { Page, sendPage } from './page';

const STYLES = '.card { display: grid; gap: 16px; padding-block: 32px; }';

export type Notice = Record<Language, { title: string; reason: string; nextStep: string }>;

/** Answers with a page that holds only `notice`, in the language of the reader's browser. */
export const sendNotice = (reply: FastifyReply, notice: Notice): FastifyReply => {
    const language = negotiateLanguage(reply.request.headers['accept-language']);
    const { title, reason, nextStep } = notice[language];
    return sendPage(
        reply,
        <Page language={language} title={title} styles={STYLES}>
            <section className="card">
                <h1>{title}</h1>
                <p className="muted">{reason}</p>
                <p>{nextStep}</p>
            </section>
        </Page>,
    );
};
