import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { WebSocket as NodeWebSocket } from 'ws';

/** The app's connections that have not closed, by the id that React Native gives them. */
export const nativeSockets = new Map<number, NodeWebSocket>();

const ABNORMAL_CLOSE_CODE = 1006;

// The native half of React Native's WebSocket, so that tests run its real JavaScript half.
Object.assign(NativeModules.WebSocketModule, {
    connect: (url: string, _protocols: unknown, _options: unknown, id: number) => {
        const emitEvent = (name: string, fields?: object) =>
            DeviceEventEmitter.emit(name, { id, ...fields });
        const socket = new NodeWebSocket(url);
        nativeSockets.set(id, socket);
        socket.on('open', () => emitEvent('websocketOpen'));
        socket.on('message', (data: Buffer, isBinary) =>
            emitEvent('websocketMessage', {
                type: isBinary ? 'binary' : 'text',
                data: data.toString(isBinary ? 'base64' : 'utf8'),
            }),
        );
        // A `close` event follows every error.
        socket.on('error', () => {});
        socket.on('close', (code) => {
            nativeSockets.delete(id);
            emitEvent(code === ABNORMAL_CLOSE_CODE ? 'websocketFailed' : 'websocketClosed', {
                code,
            });
        });
    },
    send: (text: string, id: number) => nativeSockets.get(id)?.send(text),
    close: (code: number, reason: string, id: number) => {
        const socket = nativeSockets.get(id);
        if (Platform.OS === 'android' && socket?.readyState === NodeWebSocket.CONNECTING) return;
        socket?.close(code, reason);
    },
});

Object.defineProperty(globalThis, 'WebSocket', {
    configurable: true,
    get: () => jest.requireActual('react-native/Libraries/WebSocket/WebSocket').default,
});
