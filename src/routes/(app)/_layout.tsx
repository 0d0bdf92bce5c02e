import { Stack } from 'expo-router';
import type { FC } from 'react';

import { useStackOptions } from '@/navigation/use-stack-options';
import { useUnitSync } from '@/queries/unit';
import { useWorkoutSync } from '@/queries/workout';

export const unstable_settings = { anchor: '(tabs)' };

const AppLayout: FC = () => {
    useWorkoutSync();
    useUnitSync();

    return (
        <Stack screenOptions={useStackOptions()}>
            <Stack.Screen name="(tabs)" />
        </Stack>
    );
};

export default AppLayout;
