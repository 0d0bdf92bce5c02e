import { join } from 'node:path';

import { parseSettings } from '@solemap/core';
import closeWithGrace from 'close-with-grace';

import { createSensor } from './input/create-sensor';
import { Kiosk } from './kiosk';
import { loadPlatform } from './platform/platform-file';
import { createScreenServer } from './screen/screen-server';
import { createHttpTransport } from './server/transport';
import { kioskSettingsSchema } from './settings';
import { openDiskStorage } from './storage/storage';
import { createSystemClock } from './time/clock';

export interface RunOptions {
    input: string;
    platform: string;
}

/** Runs the kiosk on the real sensor, disk, network and clock. */
export const runKiosk = async (options: RunOptions): Promise<void> => {
    const settings = parseSettings(kioskSettingsSchema, process.env);
    const platform = await loadPlatform(options.platform);
    const sensor = createSensor(options.input, platform.baudRate);
    const storage = await openDiskStorage(settings.KIOSK_DATA_DIR).catch((error: Error) => {
        throw new Error(`KIOSK_DATA_DIR must be a writable directory: ${error.message}`);
    });
    const kiosk = await Kiosk.open({
        storage,
        transport: createHttpTransport(settings.SOLEMAP_URL, settings.KIOSK_KEY),
        clock: await createSystemClock(),
        writeLog: console.log,
    });

    const screen = createScreenServer({
        kiosk,
        language: settings.KIOSK_LANGUAGE,
        // The build puts the page beside the bundle of this module.
        pageDirectory: join(import.meta.dirname, 'page'),
    });
    const url = await screen
        .listen({ host: '127.0.0.1', port: settings.PORT })
        .catch((error: Error) => {
            throw new Error(`PORT must be a free port: ${error.message}`);
        });
    closeWithGrace(async ({ err }) => {
        if (err) console.error(err);
        await Promise.all([kiosk.stop(), screen.close()]);
    });
    console.log(`The screen is at ${url}`);

    // A piped recording is read at once, so its lifter has to be known first.
    await kiosk.start();
    await kiosk.attachSensor(sensor, platform);
};
