import type { Dependencies } from './dependencies';
import { createAccountService } from './modules/accounts/account-service';
import { createPasswordService } from './modules/accounts/password-service';
import { createTokenService } from './modules/accounts/token-service';
import { createExportService } from './modules/exports/service';
import { createKioskService } from './modules/kiosks/service';
import { createLiveService } from './modules/live/service';
import { createMaintenanceService } from './modules/maintenance/service';
import { createIdlePolls } from './modules/pairings/idle-polls';
import { createPollService } from './modules/pairings/poll-service';
import { createPairingService } from './modules/pairings/service';
import { createRecordService } from './modules/records/service';
import { createShareLinkService } from './modules/share-links/service';
import { createTagService } from './modules/tags/service';
import { createUnconfirmedSetService } from './modules/unconfirmed-sets/service';
import { createUploadService } from './modules/uploads/service';

export interface Services extends Pick<Dependencies, 'mailer'> {
    accounts: ReturnType<typeof createAccountService>;
    tokens: ReturnType<typeof createTokenService>;
    passwords: ReturnType<typeof createPasswordService>;
    kiosks: ReturnType<typeof createKioskService>;
    pairings: ReturnType<typeof createPairingService>;
    polls: ReturnType<typeof createPollService>;
    idlePolls: ReturnType<typeof createIdlePolls>;
    live: ReturnType<typeof createLiveService>;
    uploads: ReturnType<typeof createUploadService>;
    records: ReturnType<typeof createRecordService>;
    unconfirmedSets: ReturnType<typeof createUnconfirmedSetService>;
    tags: ReturnType<typeof createTagService>;
    exports: ReturnType<typeof createExportService>;
    shareLinks: ReturnType<typeof createShareLinkService>;
    maintenance: ReturnType<typeof createMaintenanceService>;
}

export const createServices = (dependencies: Dependencies): Services => ({
    mailer: dependencies.mailer,
    accounts: createAccountService(dependencies),
    tokens: createTokenService(dependencies),
    passwords: createPasswordService(dependencies),
    kiosks: createKioskService(dependencies),
    pairings: createPairingService(dependencies),
    polls: createPollService(dependencies),
    idlePolls: createIdlePolls(dependencies.changeNotifier),
    live: createLiveService(dependencies),
    uploads: createUploadService(dependencies),
    records: createRecordService(dependencies),
    unconfirmedSets: createUnconfirmedSetService(dependencies),
    tags: createTagService(dependencies),
    exports: createExportService(dependencies),
    shareLinks: createShareLinkService(dependencies),
    maintenance: createMaintenanceService(dependencies),
});
