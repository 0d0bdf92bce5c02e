import { type ErrorResponse, LANGUAGES, type SetMeasurement } from '@solemap/core';

import type { LiftRequest, SetRequest } from '../server/kiosk-routes';
import { SET_PATTERNS, type SetPattern } from '../sets/patterns';
import { createElement, getElement, setText } from './dom';

const PATTERN_LABELS: Record<SetPattern, string> = {
    even: 'Even',
    forefoot: 'Forefoot',
    heel: 'Heels',
    inner: 'Inner edge',
    outer: 'Outer edge',
    asymmetry: 'More on the left',
    drift: 'Drift over the reps',
    liftedFoot: 'Lifted foot',
    oneFootOff: 'One foot off',
    emptyPlatform: 'Empty platform',
};

const sendCommand = async (method: string, path: string, body: object = {}): Promise<void> => {
    const response = await fetch(`/dev/kiosk${path}`, {
        method,
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(((await response.json()) as ErrorResponse).message);
};

const postSet = (request: SetRequest): Promise<void> => sendCommand('POST', '/sets', request);
const playLift = (request: LiftRequest): Promise<void> => sendCommand('POST', '/lifts', request);

const getPattern = (): SetPattern =>
    new FormData(getElement<HTMLFormElement>('platform')).get('pattern') as SetPattern;

/** Accepts an upload body, or a recording that holds one under `set`. */
const readMeasurement = async (file: File): Promise<SetMeasurement> => {
    const content = await new Response(file).json().catch(() => null);
    const { reps, frameRateHz, frames, repBoundaries } = content?.set ?? content ?? {};
    if (!frames || !repBoundaries) {
        throw new Error(`${file.name} is not a JSON file with "frames" and "repBoundaries".`);
    }
    return { reps, frameRateHz, frames, repBoundaries };
};

export const bindControls = (refreshState: () => Promise<void>): void => {
    const bindCommand = (
        id: string,
        eventType: string,
        runCommand: (input: HTMLInputElement) => Promise<void>,
    ): void => {
        const element = getElement<HTMLInputElement>(id);
        element.addEventListener(eventType, (event) => {
            event.preventDefault();
            setText('error', '');
            void runCommand(element)
                .catch((error: Error) => setText('error', error.message))
                .then(refreshState);
        });
    };

    getElement('patterns').append(
        ...SET_PATTERNS.map((value) =>
            createElement(
                'label',
                {},
                createElement('input', {
                    type: 'radio',
                    name: 'pattern',
                    value,
                    checked: value === 'even',
                }),
                PATTERN_LABELS[value],
            ),
        ),
    );
    bindCommand('platform', 'submit', () =>
        playLift({
            pattern: getPattern(),
            reps: getElement<HTMLInputElement>('reps').valueAsNumber,
        }),
    );
    bindCommand('play-stream', 'click', () =>
        playLift({ stream: getElement<HTMLSelectElement>('streams').value }),
    );
    bindCommand('standard-set', 'click', () => postSet({ loadKg: 60, pattern: getPattern() }));
    bindCommand('replay', 'click', () =>
        postSet({ recording: getElement<HTMLSelectElement>('recordings').value }),
    );
    getElement('choose-file').addEventListener('click', () => getElement('file').click());
    bindCommand('file', 'change', async (input) => {
        const file = input.files?.[0];
        // Without the reset, choosing the same file again fires no event.
        input.value = '';
        if (file) await postSet(await readMeasurement(file));
    });
    const languageNames = new Intl.DisplayNames('en', { type: 'language' });
    getElement('language').append(
        ...LANGUAGES.map((language) => new Option(languageNames.of(language), language)),
    );
    bindCommand('language', 'change', async ({ value }) => {
        getElement<HTMLIFrameElement>('kiosk').src = `/dev/screen/${value}/`;
    });
    bindCommand('network', 'change', ({ checked }) =>
        sendCommand('PATCH', '/switches', { isNetworkEnabled: checked }),
    );
    bindCommand('occupied', 'change', ({ checked }) =>
        sendCommand('PATCH', '/switches', { isOccupied: checked }),
    );
};
