/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { type Language, SOLE_HEIGHT, SOLE_OUTLINE, SOLE_WIDTH } from '@solemap/core';
import type { FastifyReply } from 'fastify';
import type { ComponentChildren, VNode } from 'preact';
import { render } from 'preact-render-to-string';

import { PAGE_STYLES } from './styles';

/** A page loads nothing and runs no script. Its address may be a credential. */
const PAGE_HEADERS = {
    'content-type': 'text/html; charset=utf-8',
    'content-security-policy':
        "default-src 'none'; style-src 'unsafe-inline'; base-uri 'none'; frame-ancestors 'none'",
    'x-robots-tag': 'noindex, nofollow',
};

interface PageProps {
    language: Language;
    title: string;
    /** CSS that follows `PAGE_STYLES`. It is not escaped, so it must hold no user's text. */
    styles: string;
    children: ComponentChildren;
}

export const Page = ({ language, title, styles, children }: PageProps): VNode => (
    <html lang={language}>
        <head>
            <meta charSet="utf-8" />
            <meta name="viewport" content="width=device-width, initial-scale=1" />
            <title>{`${title} · Solemap`}</title>
            <style dangerouslySetInnerHTML={{ __html: PAGE_STYLES + styles }} />
        </head>
        <body>
            <header className="brand">
                <svg viewBox={`${-SOLE_WIDTH} 0 ${2 * SOLE_WIDTH} ${SOLE_HEIGHT}`} aria-hidden>
                    <path d={SOLE_OUTLINE} transform="scale(-1 1)" />
                    <path d={SOLE_OUTLINE} />
                </svg>
                Solemap
            </header>
            <main>{children}</main>
        </body>
    </html>
);

export const sendPage = (reply: FastifyReply, page: VNode): FastifyReply =>
    reply.headers(PAGE_HEADERS).send(`<!doctype html>${render(page)}`);
