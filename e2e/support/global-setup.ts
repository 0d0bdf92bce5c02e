import { startWebApp } from './web-app';

/** Serves the app for this run, unless E2E_APP_URL names a running one. Returns the teardown. */
const setUpApp = async (): Promise<(() => void) | undefined> => {
    if (process.env.E2E_APP_URL) return undefined;
    const webApp = await startWebApp();
    process.env.E2E_APP_URL = webApp.url;
    return webApp.close;
};

export default setUpApp;
