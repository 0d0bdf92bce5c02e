import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

import { nativeSockets } from './native-web-socket';

// The app talks to a real server, and a test's first render also loads the route modules.
configure({ asyncUtilTimeout: 15_000 });

// Responses arrive whenever the server sends them, so not every update can happen inside `act`.
beforeEach(() => {
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

// A socket's event after Jest has torn down the modules would throw in the next test file.
afterAll(() => {
    for (const socket of nativeSockets.values()) {
        socket.removeAllListeners().on('error', () => {});
        socket.terminate();
    }
});

// A query's garbage collection timer would keep Jest running for minutes after the last test.
timeoutManager.setTimeoutProvider({
    setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
    clearTimeout: (timer) => clearTimeout(timer),
    setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
    clearInterval: (timer) => clearInterval(timer),
});
