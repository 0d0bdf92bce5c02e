import { changeAppState } from '@solemap/dev/app/testing/app-state';
import { renderHook } from '@testing-library/react-native';
import { addNetworkStateListener } from 'expo-network';

import { probeServer } from '@/api/connectivity';
import { startHeadlessApp } from '@/api/testing/headless-app';
import { useIsForeground } from '@/hooks/use-is-foreground';

jest.mock('@/api/connectivity');

beforeEach(async () => {
    await startHeadlessApp();
});

test('is in the foreground after Android has destroyed and recreated the activity', () => {
    const { unmount } = renderHook(useIsForeground);
    changeAppState('background');
    unmount();

    changeAppState('active');

    expect(renderHook(useIsForeground).result.current).toBe(true);
});

test('probes the server after a network change only in the foreground', () => {
    const [emitNetworkState] = jest.mocked(addNetworkStateListener).mock.lastCall!;

    changeAppState('background');
    emitNetworkState({ isConnected: true });
    expect(probeServer).not.toHaveBeenCalled();

    changeAppState('active');
    emitNetworkState({ isConnected: true });
    expect(probeServer).toHaveBeenCalledTimes(1);
});
