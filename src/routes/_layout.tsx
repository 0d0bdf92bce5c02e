import type { ErrorBoundaryProps } from 'expo-router';
import type { FC } from 'react';

import { AppThemeProvider } from '@/hooks/use-app-theme';
import { RootNavigator } from '@/navigation/root-navigator';
import { CrashScreen } from '@/screens/crash';
import { AppProviders } from '@/shell/app-providers';
import { CrashProviders } from '@/shell/crash-providers';

export const ErrorBoundary: FC<ErrorBoundaryProps> = (props) => (
    <AppThemeProvider>
        <CrashProviders>
            <CrashScreen {...props} />
        </CrashProviders>
    </AppThemeProvider>
);

const RootLayout: FC = () => (
    <AppThemeProvider>
        <AppProviders>
            <RootNavigator />
        </AppProviders>
    </AppThemeProvider>
);

export default RootLayout;
