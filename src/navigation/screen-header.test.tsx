import { createTestApp, expectOnScreen, startFakeGateway } from '@solemap/dev/app/testing';
import { screen } from '@testing-library/react-native';

test.each([
    { path: '/sessions/:sessionId', backLabel: 'Back', actionLabel: 'Delete session' },
    { path: '/sets/:setId', backLabel: 'Back', actionLabel: 'Play' },
    { path: '/sets/:setId/edit', backLabel: 'Back', actionLabel: 'Save' },
    { path: '/account/profile', backLabel: 'Back', actionLabel: 'Save' },
    { path: '/choose-mode', backLabel: 'Back', actionLabel: 'Confirm' },
    { path: '/live', backLabel: 'Leave Live', actionLabel: 'End session' },
])(
    '$path keeps its header mounted when its data arrives',
    async ({ path, backLabel, actionLabel }) => {
        const { account, kiosk, services, launchSignedIn } = await createTestApp();
        const pairing = await kiosk.pairAccount(account);
        const { sessionId, setId } = await kiosk.postSet();
        if (path === '/choose-mode') {
            await account.api.delete(`/pairings/${pairing.id}`);
            await kiosk.pairAccount(account, { mode: undefined });
        }
        const gateway = await startFakeGateway(services);
        const heldRequests: (() => void)[] = [];
        gateway.injectFault((_, forwardRequest) => heldRequests.push(forwardRequest));
        await launchSignedIn(path.replace(':sessionId', sessionId!).replace(':setId', setId!));
        const backButton = await screen.findByRole('button', { name: backLabel });
        expect(screen.queryByRole('button', { name: actionLabel })).toBeNull();

        gateway.clearFault();
        heldRequests.forEach((forwardRequest) => forwardRequest());

        await expectOnScreen(() => screen.getByRole('button', { name: actionLabel }));
        expect(backButton).toBeOnTheScreen();
    },
);
