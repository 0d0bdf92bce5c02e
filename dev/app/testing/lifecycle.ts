import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

// The app talks to a real server, and a test's first render also loads the route modules.
configure({ asyncUtilTimeout: 15_000 });

// Responses arrive whenever the server sends them, so not every update can happen inside `act`.
beforeEach(() => {
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

// A query's garbage collection timer would keep Jest running for minutes after the last test.
timeoutManager.setTimeoutProvider({
    setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
    clearTimeout: (timer) => clearTimeout(timer),
    setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
    clearInterval: (timer) => clearInterval(timer),
});
