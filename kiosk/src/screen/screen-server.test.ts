import { join } from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { setUpKiosk } from '../../testing/set-up-kiosk';
import { createScreenServer } from './screen-server';

const setUpScreen = async () => {
    const { kiosk, scanCode } = await setUpKiosk();
    const pairing = await scanCode();
    const pageDirectory = join(import.meta.dirname, 'page');
    const screen = createScreenServer({ kiosk: kiosk.program, language: 'de', pageDirectory });
    onTestFinished(() => screen.close());
    return { kiosk, pairing, screen };
};

it('takes an unlink from its own page only', async () => {
    const { kiosk, pairing, screen } = await setUpScreen();
    const sendUnlink = async (host: string, origin?: string) => {
        const headers = { host, ...(origin && { origin }) };
        return (await screen.inject({ method: 'DELETE', url: `/pairings/${pairing.id}`, headers }))
            .statusCode;
    };

    expect(await sendUnlink('localhost:4100', 'https://other.example')).toBe(403);
    expect(await sendUnlink('localhost:4100', 'http://localhost:8000')).toBe(403);
    expect(await sendUnlink('localhost:4100', 'null')).toBe(403);
    expect(await sendUnlink('other.example:4100')).toBe(403);
    expect(kiosk.getScreenState().pairing?.id).toBe(pairing.id);

    expect(await sendUnlink('localhost:4100', 'http://localhost:4100')).toBe(204);
    expect(kiosk.getScreenState().pairing).toBeNull();
});

it('lets no other page frame it or read its events', async () => {
    const { screen } = await setUpScreen();
    const page = await screen.inject('/');
    expect(page.body).toContain('<title>Solemap</title>');
    expect(page.headers['content-security-policy']).toContain("frame-ancestors 'none'");
    for (const headers of [{ host: 'other.example' }, { origin: 'https://other.example' }]) {
        expect((await screen.inject({ url: '/events', headers })).statusCode).toBe(403);
    }
});

it('sends the state at once, and releases its listeners when the page closes', async () => {
    const { kiosk, pairing, screen } = await setUpScreen();
    const response = await fetch(`${await screen.listen({ host: '127.0.0.1', port: 0 })}/events`);
    const reader = response.body.pipeThrough(new TextDecoderStream()).getReader();
    const [, data] = /^event: state\ndata: (.*)/.exec((await reader.read()).value);
    expect(JSON.parse(data)).toMatchObject({ language: 'de', pairing: { id: pairing.id } });

    await reader.cancel();
    await expect.poll(() => kiosk.program.eventNames(), { timeout: 20_000 }).toEqual([]);
});
