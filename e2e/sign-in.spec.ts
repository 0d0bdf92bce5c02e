import { getResetCode } from '../dev/mailbox/mailbox';
import {
    expect,
    expectNoAxeViolations,
    expectScreen,
    getButton,
    getField,
    openTab,
    submitSignIn,
    test,
} from './support';

test('sign-in shows each error inline and keeps what was typed', async ({
    account,
    app,
    monitor,
    network,
    page,
}) => {
    monitor.allowFailures(401);
    const alerts = page.getByRole('alert');
    await app.launch();

    await getButton(page, 'Sign in').click();
    await expect(alerts).toHaveText(['Enter your e-mail address.', 'Enter your password.']);
    await expect(getField(page, 'E-mail')).toBeFocused();
    await expectNoAxeViolations(page);

    await submitSignIn(page, { ...account, password: 'wrong-password' });
    await expect(alerts).toHaveText(['Wrong e-mail or password.']);
    await getField(page, 'Password').fill(account.password);
    await expect(alerts).toHaveCount(0);

    network.blockApi();
    await getButton(page, 'Sign in').click();
    await expect(alerts).toHaveText([/^No connection/]);

    await network.goOnline();
    await getButton(page, 'Sign in').click();
    await expectScreen(page, 'Home');
});

test('an e-mail with a capital and a trailing space signs in, by the return key alone', async ({
    account,
    app,
    page,
}) => {
    await app.launch();

    await getField(page, 'E-mail').pressSequentially('Lifter@solemap.test \n');
    await expect(getField(page, 'Password')).toBeFocused();
    await page.keyboard.type(`${account.password}\n`);

    await openTab(page, 'Settings');
    await expect(page.getByText(account.email, { exact: true })).toBeVisible();
});

test('sign-up shares the e-mail with sign-in, and says when it is taken', async ({
    account,
    app,
    monitor,
    page,
}) => {
    monitor.allowFailures(409);
    await app.launch();
    await getField(page, 'E-mail').fill(account.email);
    await getButton(page, 'Create account').click();
    await expectScreen(page, 'Create account');

    await getField(page, 'Password').fill('new-password');
    await getButton(page, 'Create account').click();
    await expect(page.getByRole('alert')).toHaveText([/already has an account/]);
    await expectNoAxeViolations(page);

    await getField(page, 'E-mail').fill('new@solemap.test');
    await getButton(page, 'Back').click();
    await expectScreen(page, 'Solemap');
    await expect(getField(page, 'E-mail')).toHaveValue('new@solemap.test');

    await getButton(page, 'Create account').click();
    await getField(page, 'Name').fill('New Lifter');
    await getField(page, 'Password').fill('new-password');
    await getButton(page, 'Create account').click();
    await openTab(page, 'Settings');
    await expect(getButton(page, 'Name New Lifter')).toBeVisible();
});

test('a mailed code resets the password, in any letter case', async ({
    account,
    app,
    monitor,
    page,
    server,
}) => {
    monitor.allowFailures(400);
    const takeResetCode = async () => getResetCode(await server.mailbox.takeMail(account.email));
    await app.launch();
    await getField(page, 'E-mail').fill(account.email);
    await getButton(page, 'Forgot password?').click();
    await getButton(page, 'Send code').click();
    const replacedCode = await takeResetCode();
    await getButton(page, 'Send a new code').click();
    const resetCode = await takeResetCode();

    // The system may close the app while the user reads the mail.
    await app.launch('/reset-password');
    await getField(page, 'E-mail').fill(account.email);
    await expectNoAxeViolations(page);
    await getButton(page, 'I have a code').click();

    await getField(page, 'Code').fill('123');
    await getField(page, 'New password').fill('another-password');
    await getButton(page, 'Set password').click();
    await expect(page.getByRole('alert')).toHaveText([/^Enter the 10 letters and digits/]);

    await getField(page, 'Code').fill(replacedCode);
    await getButton(page, 'Set password').click();
    await expect(page.getByRole('alert')).toHaveText(['That code is wrong or has expired.']);
    await expectNoAxeViolations(page);

    await getField(page, 'Code').fill(` ${resetCode.toLowerCase()} `);
    await getButton(page, 'Set password').click();
    await expectScreen(page, 'Home');
    await expect(account.createTokens()).rejects.toThrow('invalid_credentials');
});

test('a focused field and its button fit above the keyboard on the smallest phone', async ({
    account,
    app,
    page,
}) => {
    // A browser has no on-screen keyboard, so the viewport loses its height instead.
    const KEYBOARD_HEIGHT = 260;
    await page.setViewportSize({ width: 320, height: 568 - KEYBOARD_HEIGHT });
    const expectUsableForm = async (buttonName: string) => {
        const button = getButton(page, buttonName);
        await expect(page.getByRole('textbox').first()).toBeAttached();
        for (const field of await page.getByRole('textbox').all()) {
            await field.scrollIntoViewIfNeeded();
            await field.focus();
            await expect(field).toBeInViewport({ ratio: 1 });
            await expect(button).toBeInViewport({ ratio: 1 });
        }
    };

    await app.launch();
    await expectUsableForm('Sign in');
    await app.launch('/sign-up');
    await expectUsableForm('Create account');
    await app.launch('/forgot-password');
    await expectUsableForm('Send code');
    await getField(page, 'E-mail').fill(account.email);
    await getButton(page, 'I have a code').click();
    await expectScreen(page, 'Check your e-mail');
    await expectUsableForm('Set password');
    await app.launchSignedIn(account, '/account/profile');
    await expectUsableForm('Save');
    await app.launch('/account/password');
    await expectUsableForm('Save');
});
