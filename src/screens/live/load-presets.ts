import { type Exercise, getLoadKey, type SessionSet } from '@solemap/core';

export type LoadPreset = Pick<SessionSet, 'loadKg' | 'isWarmup'>;

export const getPresetKey = ({ loadKg, isWarmup }: LoadPreset): string =>
    `${getLoadKey(loadKg)}:${isWarmup}`;

/** The distinct loads of the `exercise` sets: warm-ups before work sets, each ascending. */
export const listLoadPresets = (sets: SessionSet[], exercise: Exercise): LoadPreset[] => {
    const presets = sets
        .filter((set) => set.exercise === exercise)
        .map(({ loadKg, isWarmup }) => ({ loadKg, isWarmup }));
    return [...new Map(presets.map((preset) => [getPresetKey(preset), preset])).values()].sort(
        (first, second) =>
            Number(second.isWarmup) - Number(first.isWarmup) || first.loadKg - second.loadKg,
    );
};
