import { router } from 'expo-router';
import type { FC } from 'react';

import { Button, type ButtonProps } from '@/components/buttons/button';

export const PickSetButton: FC<Omit<ButtonProps, 'onPress'> & { setId: string }> = ({
    setId,
    ...props
}) => <Button {...props} onPress={() => router.push(`/sets/${setId}/pick`)} />;
