import { type Exercise, formatNonce, type KioskNonce, roundMassForDisplay } from '@solemap/core';
import { toString as renderQrCode } from 'qrcode';

import type { KioskState } from '../kiosk/kiosk-simulator';
import { createCopyButton, getElement, setText } from './dom';

export const EXERCISE_LABELS: Record<Exercise, string> = { squat: 'Squat', deadlift: 'Deadlift' };

export const formatLoad = (loadKg: number): string => `${roundMassForDisplay(loadKg, 'kg')} kg`;

const describePairing = (
    pairing: KioskState['pairing'],
): [headline: string, instruction: string] => {
    if (!pairing) {
        return [
            'Not linked: scan to record',
            'In the app, tap Scan kiosk. Without a camera, tap Enter code.',
        ];
    }
    if (!pairing.exercise) return ['Confirm on your phone', 'Choose the mode and the load.'];
    const exercise = EXERCISE_LABELS[pairing.exercise];
    return [
        pairing.displayName || 'Ready to lift',
        pairing.mode === 'pt' ? `PT · ${exercise}` : exercise,
    ];
};

export const renderPairing = (pairing: KioskState['pairing']): void => {
    const [headline, instruction] = describePairing(pairing);
    getElement('kiosk').dataset.state = pairing?.state ?? 'unlinked';
    setText('headline', headline);
    setText('instruction', instruction);
    setText('load', pairing?.state === 'active' ? formatLoad(pairing.loadKg) : '');
    getElement('unlink').hidden = !pairing;
};

export const renderConnection = (isConnected: boolean): void => {
    setText('connection', isConnected ? 'Online' : 'Offline: sets are kept and sent later');
    getElement('connection').classList.toggle('offline', !isConnected);
    getElement('offline-notice').hidden = isConnected;
};

export const renderNonce = async (nonce: KioskNonce | null): Promise<void> => {
    if (!nonce) return;
    const svg = await renderQrCode(nonce.qrPayload, { type: 'svg', margin: 3 });
    getElement<HTMLImageElement>('qr-code').src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
    getElement('code').replaceChildren(createCopyButton('Copy code', formatNonce(nonce.nonce)));
};
