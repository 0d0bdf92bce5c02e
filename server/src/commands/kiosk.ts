import { countCodePoints, idSchema } from '@solemap/core';
import { Argument, Command, InvalidArgumentError } from 'commander';

import {
    createKioskService,
    type KioskCredentials,
    type KioskService,
} from '../modules/kiosks/service';
import { systemClock } from '../time';
import { runWithStorage } from './database';
import { formatKioskTable } from './kiosk-table';

const MAX_LABEL_LENGTH = 100;

interface OutputOptions {
    json?: boolean;
}

const parseLabel = (text: string): string => {
    const label = text.trim();
    // Commander takes the next option for the value, as after `--location $UNSET_VARIABLE`.
    if (label.startsWith('--')) throw new InvalidArgumentError('Must not start with --.');
    const isBlank = /^[\s\p{Default_Ignorable_Code_Point}]*$/u.test(label);
    if (isBlank || countCodePoints(label) > MAX_LABEL_LENGTH || /\p{Cc}/u.test(label)) {
        throw new InvalidArgumentError(`Must be one line of 1 to ${MAX_LABEL_LENGTH} characters.`);
    }
    return label;
};

const idArgument = new Argument('<id>', 'the id that "kiosk list" shows').argParser((text) => {
    const { data: id } = idSchema.safeParse(text.trim().toLowerCase());
    if (!id) throw new InvalidArgumentError('Must be a UUID.');
    return id;
});

const callKioskService = <Result>(
    operation: (kiosks: KioskService) => Promise<Result>,
): Promise<Result> =>
    runWithStorage((storage) => operation(createKioskService({ ...storage, clock: systemClock })));

const printCredentials = ({ id, key }: KioskCredentials, { json }: OutputOptions): void =>
    console.log(
        json
            ? JSON.stringify({ id, key })
            : `id:  ${id}\nkey: ${key}\nStore the key on the kiosk now. It cannot be shown again.`,
    );

export const kioskCommand = new Command('kiosk').description('manage kiosks and their keys');

kioskCommand
    .command('create')
    .description('register a kiosk and print its key')
    .requiredOption('--name <name>', 'the name that the app shows', parseLabel)
    .requiredOption('--location <location>', 'where the kiosk stands', parseLabel)
    .option('--json', 'print JSON')
    .action(async (options: OutputOptions & { name: string; location: string }) => {
        printCredentials(await callKioskService((kiosks) => kiosks.createKiosk(options)), options);
    });

kioskCommand
    .command('list')
    .description('list the kiosks, whether each is online, and what it last reported')
    .option('--json', 'print JSON')
    .action(async ({ json }: OutputOptions) => {
        const rows = await callKioskService((kiosks) => kiosks.listKiosks());
        if (json) return console.log(JSON.stringify(rows));
        if (rows.length === 0) return console.log('No kiosks. Add one with "kiosk create".');
        console.log(formatKioskTable(rows));
    });

kioskCommand
    .command('rotate-key')
    .description('replace the key of a kiosk, revoked or not, and print it')
    .addArgument(idArgument)
    .option('--json', 'print JSON')
    .action(async (id: string, options: OutputOptions) => {
        printCredentials(await callKioskService((kiosks) => kiosks.rotateKey(id)), options);
    });

kioskCommand
    .command('revoke')
    .description('invalidate the key of a kiosk and end its pairing; its sets stay')
    .addArgument(idArgument)
    .option('--json', 'print JSON')
    .action(async (id: string, { json }: OutputOptions) => {
        await callKioskService((kiosks) => kiosks.revokeKiosk(id));
        console.log(json ? JSON.stringify({ id, isRevoked: true }) : `Revoked kiosk ${id}.`);
    });
