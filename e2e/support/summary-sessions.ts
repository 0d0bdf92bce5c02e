import type { SeedSession, SeedSet } from '../../dev/demo/seed-sessions';

/** Spaces `sets` one minute apart from `startedAt`. Their load defaults to 100 kg. */
export const scheduleSets = (startedAt: string, sets: Partial<SeedSet>[]): SeedSet[] =>
    sets.map((set, index) => ({
        recordedAt: new Date(Date.parse(startedAt) + index * 60_000),
        loadKg: 100,
        ...set,
    }));

export const LAST_VISIT: SeedSession = {
    sets: scheduleSets('2026-12-29T17:45:00Z', [
        { loadKg: 97.5, profile: { leftShare: 0.6 } },
        { loadKg: 97.5, profile: { leftShare: 0.62 } },
    ]),
};

export const COACHED_VISIT: SeedSession = {
    mode: 'pt',
    coachNote: 'Whole foot down on the way up. Same shoes next week.',
    sets: scheduleSets('2027-01-07T17:45:00Z', [
        ...[20, 60, 80].map((loadKg) => ({ loadKg, isWarmup: true })),
        ...[0.57, 0.56, 0.54, 0.52, 0.51].map((leftShare) => ({ profile: { leftShare } })),
    ]),
};
