import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

/** Listens on an ephemeral port and returns the origin. */
export const listenOnLoopback = async (server: Server): Promise<string> => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
};
