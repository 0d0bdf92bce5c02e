import {
    createTestApp,
    expectOnScreen,
    fillFields,
    pressButton,
    selectOption,
} from '@solemap/dev/app/testing';
import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import * as pairingApi from '@/api/pairings';

test('keeps stored kilograms exact through ten unchanged confirmations in pounds', async () => {
    const { account, kiosk, launchSignedIn } = await createTestApp();
    await account.api.patch('/me', { unit: 'lb', bodyWeightKg: 80 });
    await kiosk.pairAccount(account, { loadKg: 61.25 });
    await kiosk.postSet();
    await launchSignedIn('/live');

    for (let index = 0; index < 10; index++) {
        // An ended pairing is polled only every 15 s, but a return to the foreground polls at once.
        act(() => focusManager.setFocused(false));
        await kiosk.endPairing();
        await kiosk.pairAccount(account, { mode: undefined });
        act(() => focusManager.setFocused(true));
        await pressButton('Choose mode');
        await screen.findByDisplayValue('176.4');
        await screen.findByDisplayValue('135.0');
        await pressButton('Confirm');
        await screen.findByRole('button', { name: 'End session' });
    }

    expect((await account.api.get('/me')).data.bodyWeightKg).toBe(80);
    expect((await account.api.get('/pairings/active')).data.pairing.loadKg).toBe(61.25);
});

test('moves on to Live when only the response to Confirm is lost', async () => {
    const { account, kiosk, launchSignedIn } = await createTestApp();
    await kiosk.pairAccount(account, { mode: undefined });
    jest.spyOn(pairingApi, 'updatePairing').mockImplementationOnce(async (pairingId, changes) => {
        await account.api.patch(`/pairings/${pairingId}`, changes);
        throw new Error('PATCH /pairings/:id timed out');
    });
    await launchSignedIn('/choose-mode');

    await selectOption('Deadlift');
    await fillFields({ Load: '100' });
    await pressButton('Confirm');

    await expectOnScreen(() => screen.getByLabelText(/^Load for the next set: 100\skg/));
});
