import {
    createTestApp,
    expectOnScreen,
    fillFields,
    pressButton,
    startFakeGateway,
} from '@solemap/dev/app/testing';
import { screen } from '@testing-library/react-native';

test('sets a new password with the mailed code, and signs in', async () => {
    const { account, server, launch } = await createTestApp();
    await launch('/forgot-password');

    await fillFields({ 'E-mail': account.email });
    await pressButton('Send code');
    await expectOnScreen(() => screen.getByText(/It works for 15\sminutes/));
    const [resetCode] = (await server.mailbox.takeMail(account.email)).text.match(/\w{5}-\w{5}/)!;
    await fillFields({ Code: resetCode, 'New password': 'another-password' });
    await pressButton('Set password');

    await expectOnScreen(() => screen.getByRole('heading', { name: 'Home' }));
});

test('takes an earlier code, and offers to cancel a pending deletion', async () => {
    const { account, server, launch } = await createTestApp();
    await account.api.post('/auth/password-resets', { email: account.email });
    const [resetCode] = (await server.mailbox.takeMail(account.email)).text.match(/\w{5}-\w{5}/)!;
    await account.api.post('/me/deletion', {});
    await launch('/forgot-password');

    await fillFields({ 'E-mail': account.email });
    await pressButton('I have a code');
    await expectOnScreen(() => screen.getByText(/^Enter the newest code sent to lifter@/));
    await fillFields({ Code: resetCode, 'New password': 'another-password' });
    await pressButton('Set password');
    await pressButton('Keep account');

    await expectOnScreen(() => screen.getByRole('heading', { name: 'Home' }));
});

test('says that reset is unavailable when the server cannot send mail', async () => {
    const { account, services, launch } = await createTestApp();
    const gateway = await startFakeGateway(services);
    gateway.injectFault((response) =>
        response.writeHead(503).end('{"code":"mail_unavailable","message":""}'),
    );
    await launch('/forgot-password');

    await fillFields({ 'E-mail': account.email });
    await pressButton('Send code');

    await expectOnScreen(() => screen.getByText(/^Password reset is unavailable/));
});
