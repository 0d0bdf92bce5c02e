import { parseSettings } from '@solemap/core';
import { exitWithError } from '@solemap/server/fatal-error';
import { serverSettingsSchema } from '@solemap/server/settings';
import closeWithGrace from 'close-with-grace';
import * as z from 'zod';

import { DEMO_LOGIN } from './demo/demo-account';
import { assertPortAvailable, getUrlHost } from './server/addresses';
import { runMetro } from './server/metro';
import { startDevServer } from './server/start-dev-server';

const portSchema = z.coerce.number('must be an integer from 1 to 65535').int().min(1).max(65_535);
const settingsSchema = serverSettingsSchema
    .pick({ HOST: true, DATABASE_URL: true })
    .partial({ DATABASE_URL: true })
    .extend({ PORT: portSchema.default(4000), APP_PORT: portSchema.default(8081) })
    .refine(({ PORT, APP_PORT }) => PORT !== APP_PORT, {
        path: ['APP_PORT'],
        error: 'must differ from PORT',
    });

const runDevEnvironment = async (): Promise<void> => {
    const settings = parseSettings(settingsSchema, process.env);
    const { HOST: host, PORT: port, APP_PORT: appPort, DATABASE_URL: databaseUrl } = settings;
    const apiUrl = `http://${getUrlHost(host)}:${port}`;
    const appUrl = `http://${getUrlHost(host)}:${appPort}`;
    await assertPortAvailable(host, port, 'PORT');
    await assertPortAvailable(host, appPort, 'APP_PORT');

    const metroExit = runMetro({ host, port: appPort, apiUrl }).catch(exitWithError);
    const server = await startDevServer({
        databaseUrl,
        host,
        port,
        appUrl,
        hasDemoAccount: !databaseUrl,
    });
    const { close } = closeWithGrace(async ({ err }) => {
        if (err) console.error(err);
        await server.close();
    });

    const demoLogin = `${DEMO_LOGIN.email} / ${DEMO_LOGIN.password}`;
    console.log(`
Solemap is running. Ctrl-C stops it.

  App and kiosk  ${apiUrl}/dev  (start here)
  App            ${appUrl}
  API            ${apiUrl}
  Data           ${databaseUrl ? 'PostgreSQL at DATABASE_URL' : 'in memory: nothing is kept'}
  Demo login     ${databaseUrl ? 'added by "npm run dev:seed"' : demoLogin}
`);
    await metroExit;
    close();
};

runDevEnvironment().catch(exitWithError);
