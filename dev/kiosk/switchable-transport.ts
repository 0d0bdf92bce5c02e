import type { Transport } from '@solemap/kiosk/server/transport';

/** A kiosk's network, with a switch that cuts it. */
export class SwitchableTransport implements Transport {
    isEnabled = true;
    private socket?: ReturnType<Transport['openSocket']>;

    /** `getTransport` is called for each request, since a server has no address until it listens. */
    constructor(private readonly getTransport: () => Transport) {}

    setEnabled(isEnabled: boolean): void {
        this.isEnabled = isEnabled;
        if (!isEnabled) this.socket?.terminate();
    }

    sendRequest: Transport['sendRequest'] = async (path, init) =>
        this.requireTransport().sendRequest(path, init);

    openSocket: Transport['openSocket'] = (path) =>
        (this.socket = this.requireTransport().openSocket(path));

    private requireTransport(): Transport {
        if (!this.isEnabled) throw new Error('The kiosk network is disabled');
        return this.getTransport();
    }
}
