import { openApp } from '../e2e/fixtures';
import { expect, openSignedInApp, test } from '../e2e/server-fixtures';
import {
  confirmDeletion,
  getCodeField,
  openCodeScreen,
  submitEmail,
  submitWrongCode,
} from '../e2e/sign-in-steps';
import { captureScene, captureWhenVisible } from './capture-scene';

test('email step', async ({ page, server }) => {
  await openApp(page, { path: '/sign-in', serverUrl: server.url });
  await captureWhenVisible(page, 'Email me a code', 'sign-in');

  await submitEmail(page, 'you@example');
  await captureWhenVisible(page, 'Enter an email address', 'sign-in-invalid-email');

  const email = 'limited@example.com';
  for (let index = 0; index < 5; index += 1) {
    await server.sendRequest('POST', '/v1/auth/codes', { body: { email } });
  }
  await submitEmail(page, email);
  await captureWhenVisible(page, 'Too many attempts', 'sign-in-rate-limited');

  await page.route('**/v1/**', (route) => route.abort());
  await submitEmail(page, 'you@example.com');
  await captureWhenVisible(page, 'We can’t reach the server', 'sign-in-server-down');

  await page.context().setOffline(true);
  await captureWhenVisible(page, 'You’re offline', 'sign-in-offline');
});

test('code step', async ({ page, server }) => {
  const email = 'you@example.com';
  await openApp(page, { path: '/sign-in', serverUrl: server.url });
  await openCodeScreen(page, email);
  await getCodeField(page).fill('482');
  await captureScene(page, 'sign-in-code');

  await submitWrongCode(page, server.getLatestCode(email));
  await captureScene(page, 'sign-in-code-wrong');

  await page.route('**/v1/auth/sessions', (route) => route.abort());
  await getCodeField(page).fill('482913');
  await captureWhenVisible(page, 'We can’t reach the server', 'sign-in-code-server-down');
  await page.unrouteAll();

  for (let index = 0; index < 4; index += 1)
    await submitWrongCode(page, server.getLatestCode(email));
  await captureWhenVisible(page, 'Too many attempts', 'sign-in-code-too-many-attempts');

  await page.getByRole('button', { name: 'Send a new code' }).click();
  await expect(page.getByText('We sent a new code')).toBeVisible();
  await page.clock.setFixedTime('2027-01-13T09:42:00Z');
  await captureWhenVisible(page, 'Nothing yet?', 'sign-in-code-resend');

  await page.clock.setFixedTime('2027-01-13T10:00:00Z');
  await captureWhenVisible(page, 'That code has expired', 'sign-in-code-expired');
});

test('account', async ({ page, server }) => {
  const { sessionToken } = await openSignedInApp(page, server, {
    path: '/account',
    email: 'name@example.com',
  });
  await captureWhenVisible(page, 'Signed in as', 'account');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await captureWhenVisible(page, 'Delete your account?', 'account-delete');

  await server.sendRequest('DELETE', '/v1/auth/sessions/current', { sessionToken });
  await confirmDeletion(page);
  await captureWhenVisible(page, 'Your session has ended', 'account-session-expired');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureWhenVisible(page, 'You’re signed out', 'account-signed-out');
});

test('account with a long address', async ({ page, server }) => {
  const email = 'averylongmailboxnamewithoutanybreaks@department.example.com';
  await openSignedInApp(page, server, { path: '/account', email });
  await captureWhenVisible(page, 'Signed in as', 'account-long-address');
});

test('web deletion page', async ({ page, server }) => {
  await page.goto(`${server.url}/account/delete`);
  await submitEmail(page, 'leaving@example.com');
  await captureWhenVisible(page, 'We’ve emailed you a code', 'account-web-deletion');
});
