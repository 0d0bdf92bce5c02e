import { getKioskStatus, type KioskSummary } from '../modules/kiosks/service';

/** The name comes last, since the width of its characters depends on the terminal. */
const COLUMNS: Record<string, (kiosk: KioskSummary) => string | number | undefined> = {
    ID: ({ id }) => id,
    STATUS: getKioskStatus,
    'LAST SEEN (UTC)': ({ lastSeenAt }) =>
        lastSeenAt?.toISOString().slice(0, 16).replace('T', ' ') ?? 'never',
    VERSION: ({ health }) => health?.version,
    QUEUED: ({ health }) => health?.queuedSetCount,
    REFUSED: ({ health }) => health?.refusedSetCount,
    'SENSOR FAULTS': ({ health }) =>
        health ? health.sensorFaults.join(', ') || 'none' : undefined,
    'NAME (LOCATION)': ({ name, location }) => `${name} (${location})`,
};

/** A kiosk's own text must not control the operator's terminal. */
const formatCell = (value: string | number = '-'): string => String(value).replace(/\p{Cc}/gu, ' ');

export const formatKioskTable = (kiosks: KioskSummary[]): string => {
    const rows = [
        Object.keys(COLUMNS),
        ...kiosks.map((kiosk) =>
            Object.values(COLUMNS).map((getCell) => formatCell(getCell(kiosk))),
        ),
    ];
    const widths = rows[0].map((_, index) => Math.max(...rows.map((row) => row[index].length)));
    const formatRow = (row: string[]): string =>
        row.map((cell, index) => cell.padEnd(widths[index])).join('  ');
    return rows.map((row) => formatRow(row).trimEnd()).join('\n');
};
