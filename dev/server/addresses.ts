import { once } from 'node:events';
import { type AddressInfo, createServer, isIPv6, type Server } from 'node:net';
import { networkInterfaces } from 'node:os';

export const LOOPBACK_HOST = '127.0.0.1';

export const isLoopbackHost = (host: string): boolean =>
    [LOOPBACK_HOST, '::1', 'localhost'].includes(host);

const getLanAddress = (): string | undefined =>
    Object.values(networkInterfaces())
        .flat()
        .find((address) => address?.family === 'IPv4' && !address.internal)?.address;

/** Returns the host for the URLs by which a browser or a phone reaches a server bound to `host`. */
export const getUrlHost = (host: string): string => {
    if (host === '0.0.0.0' || host === '::') return getLanAddress() ?? 'localhost';
    if (isLoopbackHost(host)) return 'localhost';
    return isIPv6(host) ? `[${host}]` : host;
};

/** `variableName` is the environment variable that sets `port`. */
export const assertPortAvailable = async (
    host: string,
    port: number,
    variableName: string,
): Promise<void> => {
    const server = createServer().listen(port, host);
    await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
        throw new Error(
            error.code === 'EADDRINUSE'
                ? `Port ${port} is in use. Stop the process that holds it, or set ${variableName}.`
                : `Cannot listen with HOST=${host} and ${variableName}=${port}: ${error.code}`,
        );
    });
    await once(server.close(), 'close');
};

/** Listens on an ephemeral port and returns the origin. */
export const listenOnLoopback = async (server: Server): Promise<string> => {
    await once(server.listen(0, LOOPBACK_HOST), 'listening');
    return `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
};
