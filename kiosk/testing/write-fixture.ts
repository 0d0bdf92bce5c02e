// Writes kiosk/fixtures/<version>, the files that this release stores. Run it once per release.
import { randomUUID } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { FakeClock } from '../../dev/fake-clock';
import { createLiftStream } from '../../dev/kiosk/sensor-streams';
import { createPlatform } from '../../dev/streams/platforms';
import { SimulatedKiosk } from '../../dev/testing/simulated-kiosk';
import { version } from '../package.json';
import { savePlatform } from '../src/platform/platform-file';
import type { Transport } from '../src/server/transport';
import { openDiskStorage } from '../src/storage/storage';

const directory = join(import.meta.dirname, '../fixtures', process.argv[2] ?? version);
// Fails if the fixture exists.
await mkdir(directory);

const clock = new FakeClock('2026-06-01T10:00:00Z');
const pairing = {
    id: randomUUID(),
    state: 'active',
    mode: 'pt',
    exercise: 'squat',
    loadKg: 40,
    displayName: 'Lifter',
    unit: 'lb',
};
const sendRequest: Transport['sendRequest'] = async () =>
    Response.json({ serverTime: clock.now(), pairing });
const kiosk = new SimulatedKiosk({ sendRequest } as Transport, clock);
await kiosk.reboot();
await kiosk.setNetworkEnabled(false);
const liftSet = (reps: number) =>
    kiosk.playStream(createLiftStream({ seed: reps, reps, loadKg: 40 }));

await liftSet(1);
await kiosk.reboot();
await liftSet(2);

const storage = await openDiskStorage(join(directory, 'data'));
for (const [path, content] of kiosk.storage.files) await storage.writeFile(path, content);
await savePlatform(join(directory, 'zones.json'), createPlatform('zones'));
await savePlatform(join(directory, 'plates.json'), {
    ...createPlatform('plates'),
    baudRate: 57_600,
    time: { sampleRateHz: 80 },
});
