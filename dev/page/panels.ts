import { formatNonce, roundMassForDisplay, SHARED_MESSAGES } from '@solemap/core';

import type { UploadRecord } from '../kiosk/dev-kiosk';
import type { DevState } from '../server/page-routes';
import { createCopyButton, createElement, getElement, setText } from './dom';

const APP_RETRY_DELAY_MS = 500;

const createRow = (title: string, detail: string, className = ''): HTMLLIElement =>
    createElement(
        'li',
        {},
        createElement('strong', {}, title),
        createElement('span', { className }, detail),
    );

const createUploadRow = ({ exercise, loadKg, reps, response }: UploadRecord): HTMLLIElement => {
    const title =
        exercise && typeof loadKg === 'number'
            ? `${SHARED_MESSAGES.en.mode[exercise]} · ${roundMassForDisplay(loadKg, 'kg')} kg × ${reps}`
            : `Set of ${reps}`;
    if (!response) return createRow(title, 'Queued, retrying', 'queued');
    return 'code' in response.body
        ? createRow(title, `Refused: ${response.body.message}`, 'error')
        : createRow(title, 'Stored', 'stored');
};

export const renderUploads = (uploads: UploadRecord[]): void =>
    getElement('uploads').replaceChildren(...uploads.map(createUploadRow));

export const renderNonce = (nonce: string | null): void =>
    getElement('code').replaceChildren(
        nonce ? createCopyButton('Copy code', formatNonce(nonce)) : '',
    );

const renderFileNames = (selectId: string, buttonId: string, names: string[]): void => {
    getElement(selectId).replaceChildren(...names.map((name) => new Option(name)));
    getElement(selectId).hidden = getElement(buttonId).hidden = names.length === 0;
};

export const renderMails = (mails: DevState['mails']): void =>
    getElement('mails').replaceChildren(
        ...mails.map(({ to, subject, text }) => createRow(subject, `To ${to}\n${text}`)).reverse(),
    );

/** A frame does not retry a refused connection, and Metro may start after this page. */
const loadApp = (appUrl: string): void => {
    const frame = getElement<HTMLIFrameElement>('app');
    fetch(appUrl, { mode: 'no-cors' }).then(
        () => Object.assign(frame, { src: appUrl, onload: () => setText('app-status', '') }),
        () => setTimeout(loadApp, APP_RETRY_DELAY_MS, appUrl),
    );
};

export const renderSettings = ({
    appUrl,
    kioskName,
    recordingNames,
    streamNames,
    demoLogin,
    isPersistent,
}: DevState['settings']): void => {
    if (appUrl) loadApp(appUrl);
    setText('kiosk-name', kioskName);

    renderFileNames('recordings', 'replay', recordingNames);
    renderFileNames('streams', 'play-stream', streamNames);

    const loginButtons = demoLogin
        ? [
              createCopyButton('Copy e-mail', demoLogin.email),
              createCopyButton('Copy password', demoLogin.password),
          ]
        : [];
    getElement('demo-login').replaceChildren(...loginButtons);
    setText(
        'storage',
        isPersistent
            ? 'Data is kept in PostgreSQL. “npm run dev:seed” adds the demo account and prints its login.'
            : 'Data is in memory: nothing is kept after the server stops.',
    );
};
