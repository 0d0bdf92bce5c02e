import type { ChangeNotifier } from './change-notifier';
import type { Mailer } from './mailer';
import type { ResetCodeRepository } from './modules/accounts/reset-code-repository';
import type { TokenRepository } from './modules/accounts/token-repository';
import type { UserRepository } from './modules/accounts/user-repository';
import type { ExportRepository } from './modules/exports/repository';
import type { KioskRepository } from './modules/kiosks/repository';
import type { MaintenanceRepository } from './modules/maintenance/repository';
import type { PairingRepository } from './modules/pairings/repository';
import type { SessionRepository } from './modules/records/session-repository';
import type { SetRepository } from './modules/records/set-repository';
import type { ShareLinkRepository } from './modules/share-links/repository';
import type { TagRepository } from './modules/tags/repository';
import type { UnconfirmedSetRepository } from './modules/unconfirmed-sets/repository';
import type { UploadRepository } from './modules/uploads/repository';
import type { RateLimiter } from './rate-limiter';
import type { Clock } from './time';

/** Each method is one query. A `lock…` method holds its rows until the transaction ends. */
export interface Repositories {
    users: UserRepository;
    tokens: TokenRepository;
    resetCodes: ResetCodeRepository;
    kiosks: KioskRepository;
    pairings: PairingRepository;
    uploads: UploadRepository;
    sessions: SessionRepository;
    sets: SetRepository;
    unconfirmedSets: UnconfirmedSetRepository;
    tags: TagRepository;
    exports: ExportRepository;
    shareLinks: ShareLinkRepository;
    maintenance: MaintenanceRepository;
}

export interface Transaction extends Repositories {
    rateLimiter: RateLimiter;
}

/** The state that server instances share. */
export interface Storage {
    repositories: Repositories;
    /** `operation` must query through its argument only; a second connection could deadlock. */
    runInTransaction<Result>(
        operation: (transaction: Transaction) => Promise<Result>,
    ): Promise<Result>;
    changeNotifier: ChangeNotifier;
    rateLimiter: RateLimiter;
    close(): Promise<void>;
}

export interface Dependencies extends Omit<Storage, 'close'> {
    clock: Clock;
    /** `null` turns password reset off. */
    mailer: Mailer | null;
}
