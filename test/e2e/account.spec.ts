import { randomUUID } from 'node:crypto';
import { buildRecord, buildUserData } from '../support/builders';
import { openApp } from './fixtures';
import { expect, openSignedInApp, test } from './server-fixtures';
import { confirmDeletion, getCodeField, openCodeScreen, submitWrongCode } from './sign-in-steps';

async function startSignIn(page, server) {
  const email = `${randomUUID()}@example.com`;
  await openApp(page, { path: '/account', serverUrl: server.url });
  await page.getByRole('button', { name: 'Sign in' }).click();
  await openCodeScreen(page, email);
  return { email, code: server.getLatestCode(email) };
}

async function deleteAccount(page) {
  await page.getByRole('button', { name: 'Delete account' }).click();
  await confirmDeletion(page);
}

test('signs in with the code from the SMTP message and stays signed in', async ({
  page,
  server,
}) => {
  const { email, code } = await startSignIn(page, server);

  await page.keyboard.type(code);
  await expect(page).toHaveURL('/account');
  await page.reload();

  await expect(page.getByText(email)).toBeVisible();
});

test('accepts a pasted code after a wrong one', async ({ page, server }) => {
  const { code } = await startSignIn(page, server);
  await submitWrongCode(page, code);

  await page.evaluate((text) => navigator.clipboard.writeText(text), `Your code is ${code}`);
  await getCodeField(page).press('ControlOrMeta+V');

  await expect(page.getByText('Signed in as')).toBeVisible();
});

test('signing out revokes the session on the server', async ({ page, server }) => {
  const { user } = await openSignedInApp(page, server, { path: '/account' });

  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByText('You’re signed out')).toBeVisible();
  await expect.poll(server.dumpDatabase).not.toContain(`<user_id>${user.id}`);
});

test('deleting the account removes the user and keeps the Board', async ({ page, server }) => {
  const data = buildUserData([buildRecord({ name: 'Walk', createdAt: '2027-01-13' })]);
  const { user } = await openSignedInApp(page, server, { path: '/account', data });

  await deleteAccount(page);
  await expect(page.getByText('You’re signed out')).toBeVisible();
  await page.goto('/');

  await expect(page.getByRole('button', { name: 'Walk, Wednesday 13 January' })).toBeVisible();
  expect(await server.dumpDatabase()).not.toContain(user.email);
});

test('a revoked session asks the user to sign in again', async ({ page, server }) => {
  const { sessionToken, user } = await openSignedInApp(page, server, { path: '/account' });
  await server.sendRequest('DELETE', '/v1/auth/sessions/current', { sessionToken });

  await deleteAccount(page);
  await page.getByRole('button', { name: 'Sign in again' }).click();

  await expect(page.getByRole('textbox', { name: 'Email address' })).toHaveValue(user.email);
});

test('the web page deletes an account with an emailed code', async ({ page, server }) => {
  const { user } = await server.signIn();
  await page.goto(`${server.url}/account/delete`);

  await page.getByLabel('Email address').fill(user.email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByLabel('Code')).toBeVisible();
  await page.getByLabel('Code').fill(server.getLatestCode(user.email));
  await page.getByRole('button', { name: 'Delete account' }).click();

  await expect(page.getByRole('status')).toHaveText('Your account has been deleted.');
  expect(await server.dumpDatabase()).not.toContain(user.email);
});
