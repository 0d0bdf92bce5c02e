import type { KioskService } from '../kiosks/service';

export const KIOSK_STATUSES = ['online', 'offline', 'revoked'] as const;

export type KioskSummary = Awaited<ReturnType<KioskService['listKiosks']>>[number];

export const getKioskStatus = ({
    isRevoked,
    isOnline,
}: KioskSummary): (typeof KIOSK_STATUSES)[number] => {
    if (isRevoked) return 'revoked';
    return isOnline ? 'online' : 'offline';
};
