import type { Repositories } from '../dependencies';
import { createResetCodeRepository } from '../modules/accounts/reset-code-repository';
import { createTokenRepository } from '../modules/accounts/token-repository';
import { createUserRepository } from '../modules/accounts/user-repository';
import { createExportRepository } from '../modules/exports/repository';
import { createKioskRepository } from '../modules/kiosks/repository';
import { createMaintenanceRepository } from '../modules/maintenance/repository';
import { createPairingRepository } from '../modules/pairings/repository';
import { createSessionRepository } from '../modules/records/session-repository';
import { createSetRepository } from '../modules/records/set-repository';
import { createShareLinkRepository } from '../modules/share-links/repository';
import { createTagRepository } from '../modules/tags/repository';
import { createUnconfirmedSetRepository } from '../modules/unconfirmed-sets/repository';
import { createUploadRepository } from '../modules/uploads/repository';
import type { Database } from './database';

export const createRepositories = (db: Database): Repositories => ({
    users: createUserRepository(db),
    tokens: createTokenRepository(db),
    resetCodes: createResetCodeRepository(db),
    kiosks: createKioskRepository(db),
    pairings: createPairingRepository(db),
    uploads: createUploadRepository(db),
    sessions: createSessionRepository(db),
    sets: createSetRepository(db),
    unconfirmedSets: createUnconfirmedSetRepository(db),
    tags: createTagRepository(db),
    exports: createExportRepository(db),
    shareLinks: createShareLinkRepository(db),
    maintenance: createMaintenanceRepository(db),
});
