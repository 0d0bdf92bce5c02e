import {
    createTestApp,
    expectOnScreen,
    fillFields,
    pressButton,
    selectOption,
} from '@solemap/dev/app/testing';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

const mockGetPermission = jest.fn();
const mockRequestPermission = jest.fn();

jest.mock('expo-camera', () => {
    const { createPermissionHook, PermissionStatus } = jest.requireActual('expo');
    return {
        PermissionStatus,
        CameraView: jest.requireActual('react-native').View,
        useCameraPermissions: createPermissionHook({
            getMethod: () => mockGetPermission(),
            requestMethod: () => mockRequestPermission(),
        }),
    };
});

test('leads from Home through one scan and Choose mode to Live, and back', async () => {
    mockGetPermission.mockResolvedValue({ status: 'undetermined' });
    mockRequestPermission.mockResolvedValue({ status: 'granted' });
    const app = await createTestApp();
    await app.launchSignedIn();
    await pressButton('Scan kiosk');

    await pressButton('Turn flashlight on');
    const { enableTorch, onBarcodeScanned } = screen.getByTestId('camera').props;
    expect(enableTorch).toBe(true);
    const { qrPayload } = await app.kiosk.createNonce();
    act(() => [qrPayload, qrPayload, 'another code'].forEach((data) => onBarcodeScanned({ data })));

    await selectOption('Deadlift');
    expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
    await userEvent.paste(screen.getByLabelText('Load'), '102,5');
    await pressButton('Confirm');
    await pressButton('Leave Live');

    await expectOnScreen(() => screen.getByText('Linked to Rack 2'));
    expect((await app.account.api.get('/pairings/active')).data.pairing).toMatchObject({
        state: 'active',
        mode: 'deadlift',
        loadKg: 102.5,
    });
});

test('starts the camera on return from the settings, and stops it under Enter code', async () => {
    mockGetPermission.mockResolvedValue({ status: 'denied' });
    const app = await createTestApp();
    await app.launchSignedIn('/scan');

    await pressButton('Open settings');
    expect(app.services.openSystemSettings).toHaveBeenCalledTimes(1);
    act(() => focusManager.setFocused(false));
    mockGetPermission.mockResolvedValue({ status: 'granted' });
    act(() => focusManager.setFocused(true));
    await expectOnScreen(() => screen.getByTestId('camera'));

    await pressButton('Enter code');
    await fillFields({ Code: 'ABCDE-12345' });
    await pressButton('Link kiosk');
    await expectOnScreen(() => screen.getByText(/^Check each character/));
    await userEvent.paste(
        await screen.findByLabelText('Code'),
        (await app.kiosk.createNonce()).nonce,
    );
    expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
    await pressButton('Link kiosk');

    await expectOnScreen(() => screen.getByRole('heading', { name: 'Choose mode' }));
});

test('offers Retry when the camera does not start', async () => {
    mockGetPermission.mockResolvedValue({ status: 'granted' });
    const app = await createTestApp();
    await app.launchSignedIn('/scan');

    fireEvent(await screen.findByTestId('camera'), 'mountError');
    await screen.findByText('The camera did not start');
    await pressButton('Retry');

    await expectOnScreen(() => screen.getByTestId('camera'));
});

test('offers a new prompt beside the settings link where Android allows one', async () => {
    mockGetPermission.mockResolvedValue({ status: 'denied', canAskAgain: true });
    const app = await createTestApp();
    await app.launchSignedIn('/scan');

    await screen.findByRole('button', { name: 'Open settings' });

    expect(screen.queryAllByRole('button', { name: 'Allow camera' })).toHaveLength(
        Platform.OS === 'android' ? 1 : 0,
    );
});
