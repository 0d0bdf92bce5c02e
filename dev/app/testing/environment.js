const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const tsx = require('tsx/cjs/api');

const { startDevServer } = tsx.require('../../server/start-dev-server.ts', module.filename);
const { FakeClock } = tsx.require('../../fake-clock.ts', module.filename);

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
