import { connect, createServer, type Server, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import type { Page } from '@playwright/test';

import { listenOnLoopback } from '../../dev/server/addresses';
import type { BrowserMonitor } from './browser-monitor';

/** Runs in the page. */
const setOnlineStatus = (isOnline: boolean): void => {
    Object.defineProperty(navigator, 'onLine', { value: isOnline, configurable: true });
    window.dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
};

/**
 * A TCP proxy between the browser and the API. An outage also breaks a long poll in flight, and the
 * app's own files still load, as an installed app's do.
 */
export class FakeNetwork {
    /** The API address that the app is given. */
    apiUrl = '';
    private readonly proxy: Server;
    private readonly sockets = new Set<Socket>();
    private isApiBlocked = false;
    private offlineScript?: { dispose: () => Promise<void> };

    constructor(
        private readonly page: Page,
        private readonly monitor: BrowserMonitor,
        /** The instance that new connections reach, as a load balancer would choose it. */
        public serverUrl: string,
    ) {
        this.proxy = createServer({ noDelay: true }, (socket) => {
            if (this.isApiBlocked) {
                socket.destroy();
                return;
            }
            this.sockets.add(socket);
            const { hostname, port } = new URL(this.serverUrl);
            const upstream = connect({ host: hostname, port: Number(port), noDelay: true });
            pipeline(socket, upstream, socket, () => this.sockets.delete(socket));
        });
    }

    async start(): Promise<void> {
        this.apiUrl = await listenOnLoopback(this.proxy);
        this.monitor.allowOrigin(this.apiUrl);
    }

    /** The phone reports a connection but nothing reaches the server, as on captive Wi-Fi. */
    blockApi(): void {
        this.monitor.allowFailures('network');
        this.isApiBlocked = true;
        for (const socket of this.sockets) socket.destroy();
    }

    /** The phone also reports that it has no connection, as in airplane mode. */
    async goOffline(): Promise<void> {
        this.blockApi();
        this.offlineScript ??= await this.page.addInitScript(setOnlineStatus, false);
        await this.page.evaluate(setOnlineStatus, false);
    }

    /** Ends either outage. After `blockApi` the app gets no event and must find out by itself. */
    async goOnline(): Promise<void> {
        this.isApiBlocked = false;
        if (!this.offlineScript) return;
        await this.offlineScript.dispose();
        this.offlineScript = undefined;
        await this.page.evaluate(setOnlineStatus, true);
    }

    close(): void {
        this.blockApi();
        this.proxy.close();
    }
}
