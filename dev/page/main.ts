import type { DevState } from '../server/page-routes';
import { bindControls } from './controls';
import { getElement } from './dom';
import { renderMails, renderNonce, renderSettings, renderUploads } from './panels';

const POLL_INTERVAL_MS = 500;

const renderedJson = new Map<unknown, string>();

/** An unchanged part keeps its elements, and with them focus, selection and the loaded app. */
const renderIfChanged = <Value>(render: (value: Value) => unknown, value: Value): void => {
    const json = JSON.stringify(value);
    if (renderedJson.get(render) !== json) render(value);
    renderedJson.set(render, json);
};

const renderSwitches = (switches: Record<string, boolean>): void => {
    for (const [id, isChecked] of Object.entries(switches)) {
        getElement<HTMLInputElement>(id).checked = isChecked;
    }
};

const refreshState = async (): Promise<void> => {
    const state = await fetch('/dev/state')
        .then((response) => (response.ok ? (response.json() as Promise<DevState>) : null))
        .catch(() => null);
    if (!state) return;

    const { settings, kiosk, mails } = state;
    renderIfChanged(renderSettings, settings);
    for (const id of ['lift', 'play-stream']) {
        getElement<HTMLButtonElement>(id).disabled = kiosk.isLifting;
    }
    renderIfChanged(renderNonce, kiosk.nonce);
    renderIfChanged(renderSwitches, {
        network: kiosk.isNetworkEnabled,
        occupied: kiosk.isOccupied,
    });
    renderIfChanged(renderUploads, kiosk.uploads);
    renderIfChanged(renderMails, mails);
};

const pollState = async (): Promise<void> => {
    await refreshState();
    setTimeout(pollState, POLL_INTERVAL_MS);
};

bindControls(refreshState);
void pollState();
