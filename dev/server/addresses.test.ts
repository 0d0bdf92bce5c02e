import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { expect, it } from 'vitest';

import { assertPortAvailable, getUrlHost, LOOPBACK_HOST } from './addresses';

it('names the variable that moves a busy port', async ({ onTestFinished }) => {
    const server = createServer().listen(0, LOOPBACK_HOST);
    onTestFinished(() => void server.close());
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;
    await expect(assertPortAvailable(LOOPBACK_HOST, port, 'APP_PORT')).rejects.toThrow(
        `Port ${port} is in use. Stop the process that holds it, or set APP_PORT.`,
    );
});

it('formats a bound host for a URL', () => {
    expect([LOOPBACK_HOST, '192.0.2.7', '2001:db8::7'].map(getUrlHost)).toEqual([
        'localhost',
        '192.0.2.7',
        '[2001:db8::7]',
    ]);
});
