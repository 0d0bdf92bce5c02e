import type { SimulatedKiosk } from '../../../dev/testing/simulated-kiosk';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/time';
import type { Gym, TrueSet } from './gym';
import { getLiftStreams } from './lift-streams';
import type { Member, Setup } from './member';

const LOADS_KG = [60, 62.5, 100, 140];
const EXERCISES = ['squat', 'deadlift'] as const;
/** The spec's time without a heartbeat. */
const ABSENCE_TIMEOUT_MS = 10 * MINUTE_MS;

interface Visit {
    member: Member;
    setup: Setup;
    isLinked: boolean;
    isAppOpen: boolean;
    /** The kiosk has read the member's scan, and has not rebooted offline since. */
    isKioskInformed: boolean;
    remainingSetCount: number;
}

/** One kiosk, the faults that it suffers, and the people who train at it in turn. */
export class Rack {
    private visit?: Visit;
    private nextSetTimeMs = 0;
    private scannedNonce?: string;
    /** Who walked away from an open link, and when their 10 minutes are over. */
    private forgottenLink?: { member: Member; timeoutMs: number };

    constructor(
        private readonly gym: Gym,
        readonly kiosk: SimulatedKiosk,
    ) {}

    /** Simulates a few minutes, with at most one set. */
    async runRound(): Promise<void> {
        const { gym } = this;
        await this.kiosk.synchronize();
        if (this.visit?.isAppOpen) await this.visit.member.sendHeartbeat();
        await this.renewExpiredLink();
        await this.injectKioskFaults();
        if (this.getTimeMs() < this.nextSetTimeMs) return;

        if (this.visit) await this.prepareSet(this.visit);
        else if (!this.kiosk.getScreenState().nonce && gym.drawBoolean(0.8)) return;
        const visit = (this.visit ??= await this.startVisit());
        await this.liftSet(visit);
        if (gym.drawBoolean(0.04)) {
            this.nextSetTimeMs = this.getTimeMs() + gym.drawUniform(10, 25) * MINUTE_MS;
            if (this.getNetworkState() === 'offline') gym.countFault('long rest offline');
        }
    }

    async endVisit(): Promise<void> {
        const { gym, visit } = this;
        if (!visit) return;
        this.visit = undefined;
        gym.absentMembers.add(visit.member);
        if (!visit.isLinked) return;
        if (gym.drawBoolean(0.5)) await visit.member.endSession();
        else this.forgetLink(visit.member);
        await this.kiosk.synchronize();
    }

    /** A heartbeat postpones the end of the 10 minutes, and never restarts them. */
    noteHeartbeat(member: Member): void {
        if (this.forgottenLink?.member !== member) return;
        this.gym.countFault('app opened with a forgotten link');
        if (this.getTimeMs() <= this.forgottenLink.timeoutMs) this.forgetLink(member);
    }

    getNetworkState(): 'online' | 'offline' {
        return this.kiosk.transport.isEnabled ? 'online' : 'offline';
    }

    private forgetLink(member: Member): void {
        this.forgottenLink = { member, timeoutMs: this.getTimeMs() + ABSENCE_TIMEOUT_MS };
    }

    private getTimeMs(): number {
        return this.gym.clock.now().getTime();
    }

    private async injectKioskFaults(): Promise<void> {
        const { gym, kiosk, visit } = this;
        const wasOffline = this.getNetworkState() === 'offline';
        if (gym.drawBoolean(0.03)) {
            gym.countFault('crash');
            await kiosk.restart();
        }
        if (gym.drawBoolean(wasOffline ? 0.15 : 0.02)) {
            const errorMs = gym.drawItem([5 * MINUTE_MS, 9 * HOUR_MS]);
            const kind = gym.drawItem(['fast', 'slow', 'reset'] as const);
            kiosk.wallClockOffsetMs = { fast: errorMs, slow: -errorMs, reset: -this.getTimeMs() }[
                kind
            ];
            await kiosk.reboot();
            if (wasOffline) gym.countFault(`reboot offline with a ${kind} clock`);
            if (wasOffline && visit) visit.isKioskInformed = false;
        }
        if (gym.drawBoolean(wasOffline ? 0.15 : 0.1)) {
            if (!wasOffline) gym.countFault('outage');
            await kiosk.setNetworkEnabled(wasOffline);
        }
    }

    /** An offline kiosk keeps showing a code after its scan. */
    private getUnusedNonce(): string | undefined {
        const nonce = this.kiosk.getScreenState().nonce?.nonce;
        return nonce === this.scannedNonce ? undefined : nonce;
    }

    /** Does nothing without an unused code. */
    private async scanCode(visit: Visit): Promise<void> {
        const { gym, kiosk } = this;
        const nonce = this.getUnusedNonce();
        if (!nonce) return;
        this.scannedNonce = nonce;
        const { pairing } = kiosk.getScreenState();
        const networkState = this.getNetworkState();
        if (pairing) gym.countFault(`${visit.isLinked ? 'rescan' : 'takeover'} ${networkState}`);
        else if (networkState === 'offline') gym.countFault('scan offline');
        await visit.member.scanCode(nonce, visit.setup);
        // A member's own forgotten link still has its earlier setup.
        if (!visit.isLinked) await visit.member.sendSetup(visit.setup);
        await kiosk.synchronize();
        visit.isLinked = true;
        visit.isKioskInformed ||= networkState === 'online';
        this.forgottenLink = undefined;
    }

    private async renewExpiredLink(): Promise<void> {
        if (this.visit?.isLinked && !this.kiosk.getScreenState().pairing) {
            await this.scanCode(this.visit);
        }
    }

    private async startVisit(shouldScan = this.gym.drawBoolean(0.85)): Promise<Visit> {
        const { gym, kiosk } = this;
        const visit = {
            member: gym.drawItem([...gym.absentMembers]),
            setup: { exercise: gym.drawItem(EXERCISES), loadKg: gym.drawItem(LOADS_KG) },
            isLinked: false,
            isAppOpen: false,
            isKioskInformed: false,
            remainingSetCount: Math.ceil(gym.drawUniform(0, 8)),
        };
        gym.absentMembers.delete(visit.member);
        const { pairing } = kiosk.getScreenState();
        if (pairing && !this.visit && gym.drawBoolean(0.15)) {
            gym.countFault(`unlink ${this.getNetworkState()}`);
            await kiosk.program.endPairing(pairing.id);
            gym.clock.advanceTime(SECOND_MS);
            if (this.forgottenLink?.member.pairingIds.includes(pairing.id)) {
                this.forgottenLink = undefined;
            }
        }
        if (shouldScan) await this.scanCode(visit);
        visit.isAppOpen = visit.isLinked && gym.drawBoolean(0.7);
        if (visit.isLinked && !visit.isAppOpen) gym.countFault('phone in a locker');
        return visit;
    }

    private async prepareSet(visit: Visit): Promise<void> {
        const { gym, kiosk } = this;
        await this.renewExpiredLink();
        if (!visit.isAppOpen) return;
        if (gym.drawBoolean(this.getNetworkState() === 'offline' ? 0.5 : 0.1)) {
            await this.scanCode(visit);
        }
        if (gym.drawBoolean(0.5)) return;

        const setup = {
            exercise: gym.drawBoolean(0.7) ? visit.setup.exercise : gym.drawItem(EXERCISES),
            loadKg: gym.drawItem(LOADS_KG.filter((loadKg) => loadKg !== visit.setup.loadKg)),
        };
        if (!(await visit.member.sendSetup(setup))) return;
        if (this.getNetworkState() === 'offline') {
            const field = setup.exercise === visit.setup.exercise ? 'load' : 'mode';
            gym.countFault(`${field} change offline`);
        }
        visit.setup = setup;
        await kiosk.synchronize();
    }

    private getExemption({ bodyMassKg }: Member): TrueSet['exemption'] {
        if (!this.forgottenLink) return undefined;
        const { member, timeoutMs } = this.forgottenLink;
        if (this.getTimeMs() <= timeoutMs) return { member, reason: 'first 10 minutes' };
        if (member.bodyMassKg === bodyMassKg) return { member, reason: 'same weight' };
        this.gym.countFault("stranger's set on a forgotten link");
        return undefined;
    }

    private async liftSet(visit: Visit): Promise<void> {
        const { gym, kiosk } = this;
        const { member, setup, isLinked } = visit;
        gym.clock.advanceTime(gym.drawUniform(3, 10) * SECOND_MS);
        const time = gym.clock.now().toISOString();
        const exemption = this.getExemption(member);
        const isCertain =
            this.getNetworkState() === 'online' || (visit.isKioskInformed && visit.isAppOpen);
        const previousSet = kiosk.program.sets.lastSet;
        const [firstPart, secondPart] = getLiftStreams(member.bodyMassKg, setup);

        await kiosk.playStream(firstPart);
        if (this.getNetworkState() === 'online' && gym.drawBoolean(0.01)) {
            gym.countFault('outage during a set');
            await kiosk.setNetworkEnabled(false);
        }
        const isLastSet = --visit.remainingSetCount === 0;
        if (isLastSet && this.getUnusedNonce() && gym.drawBoolean(0.1)) {
            gym.countFault('takeover during a set');
            this.visit = await this.startVisit(true);
            gym.absentMembers.add(member);
        }
        await kiosk.playStream(secondPart);

        const { lastSet } = kiosk.program.sets;
        const uploadId = lastSet === previousSet ? undefined : lastSet?.uploadId;
        gym.trueSets.push({
            ...setup,
            lifter: member,
            time,
            uploadId,
            isLinked,
            isCertain,
            exemption,
        });
        if (isLastSet && this.visit === visit) await this.endVisit();
    }
}
