import { Stack } from 'expo-router';
import type { FC } from 'react';

import { useStackOptions } from '@/navigation/use-stack-options';

export const unstable_settings = { anchor: 'sign-in' };

const AuthLayout: FC = () => <Stack screenOptions={useStackOptions()} />;

export default AuthLayout;
