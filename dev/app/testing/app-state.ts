import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus, DeviceEventEmitter } from 'react-native';

beforeEach(() => {
    jest.mocked(AppState.addEventListener).mockImplementation((eventType, listener) =>
        DeviceEventEmitter.addListener(eventType, listener),
    );
});

afterEach(() => focusManager.setFocused(undefined));

/** Emits the event by which the system moves the app to `status`. */
export const changeAppState = (status: AppStateStatus): void =>
    act(() => DeviceEventEmitter.emit('change', status));
