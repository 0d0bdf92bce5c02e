import { Stack } from 'expo-router';
import type { FC } from 'react';

import { useDeferredPairLink } from '@/navigation/use-deferred-pair-link';
import { useStackOptions } from '@/navigation/use-stack-options';
import { useCoachNoteSync } from '@/queries/coach-notes';
import { useUnitSync } from '@/queries/unit';
import { useWorkoutSync } from '@/queries/workout';

export const unstable_settings = { anchor: '(tabs)' };

const AppLayout: FC = () => {
    useWorkoutSync();
    useUnitSync();
    useCoachNoteSync();
    useDeferredPairLink();

    return (
        <Stack screenOptions={useStackOptions()}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="live" options={useStackOptions('slide_from_bottom')} />
        </Stack>
    );
};

export default AppLayout;
