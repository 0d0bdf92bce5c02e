import { configure } from '@testing-library/react-native';

// The app talks to a real server, and a test's first render also loads the route modules.
configure({ asyncUtilTimeout: 15_000 });

// Responses arrive whenever the server sends them, so not every update can happen inside `act`.
beforeEach(() => {
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
