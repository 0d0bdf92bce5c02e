const http = require('node:http');

const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const tsx = require('tsx/cjs/api');

const { startDevServer } = tsx.require('../../server/start-dev-server.ts', module.filename);
const { FakeClock } = tsx.require('../../fake-clock.ts', module.filename);

// A slow render blocks the servers' event loop too. Once their keep-alive timeout has passed, they
// would reset a pooled connection just after a request has reused it.
http.globalAgent = new http.Agent({ keepAlive: false });

/** Runs the server outside Jest's module sandbox, which resolves packages for React Native. */
module.exports = class AppTestEnvironment extends ReactNativeEnvironment {
    async setup() {
        await super.setup();
        this.global.startTestServer = async () => {
            const clock = new FakeClock();
            return { ...(await startDevServer({ port: 0, clock })), clock };
        };
    }
};
