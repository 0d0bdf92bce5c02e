import type { ErrorBoundaryProps } from 'expo-router';
import type { FC } from 'react';

import { AppThemeProvider } from '@/hooks/use-app-theme';
import { RootNavigator } from '@/navigation/root-navigator';
import { CrashScreen } from '@/screens/crash';
import { AppProviders } from '@/shell/app-providers';

export const ErrorBoundary: FC<ErrorBoundaryProps> = (props) => (
    <AppThemeProvider>
        <CrashScreen {...props} />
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
