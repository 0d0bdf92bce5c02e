import type { FC, PropsWithChildren } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';

import { useAppTheme } from '@/hooks/use-app-theme';

import { createPaperTheme } from './paper-theme';

/** The providers that the crash screen's components need. None of them reads the user's data. */
export const CrashProviders: FC<PropsWithChildren> = ({ children }) => (
    <KeyboardProvider>
        <PaperProvider theme={createPaperTheme(useAppTheme())}>{children}</PaperProvider>
    </KeyboardProvider>
);
