import type { DayKey } from '@solemap/core';
import { router } from 'expo-router';

export const openHistoryDay = (dayKey: DayKey): void =>
    router.navigate({ pathname: '/history', params: { day: dayKey } });
