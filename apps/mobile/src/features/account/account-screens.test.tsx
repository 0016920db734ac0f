import { act, screen } from 'expo-router/testing-library';
import { buildRecord, buildUserData } from '../../../../../test/support/builders';
import { createFakeServices } from '../../../test/fake-services';
import { advanceTime, press, renderApp, typeText } from '../../../test/render-app';
import { respondOnce } from '../../../test/server-steps';
import { createSignedInServices, SESSION } from '../../../test/signed-in-services';

const CODE_LABEL = 'Six-digit code';
const EMAIL = SESSION.user.email;

function refuseOnce(services, status, errorCode, headers?) {
  respondOnce(services, status, { errorCode, message: '' }, headers);
}

async function submitEmail(email = EMAIL) {
  await typeText('Email address', email);
  await press('Email me a code');
}

async function openCodeScreen() {
  const app = await renderApp({ url: '/account' });
  await press('Sign in');
  respondOnce(app.services, 204);
  await submitEmail();
  return app;
}

async function submitWrongCode(services) {
  refuseOnce(services, 401, 'invalid_code');
  await typeText(CODE_LABEL, '000000');
}

async function advanceClock(services, durationMs) {
  services.clock.timestamp += durationMs;
  await advanceTime(1000);
}

async function openAccount() {
  const data = buildUserData([buildRecord({ name: 'Walk', createdAt: '2027-01-12', days: 'dd' })]);
  return renderApp({ url: '/account', data, services: await createSignedInServices() });
}

async function deleteAccount() {
  await press('Delete account');
  await press('Delete my account');
}

describe('email screen', () => {
  test('refuses an invalid address without a request', async () => {
    const { services } = await renderApp({ url: '/sign-in' });

    await submitEmail('you@example');

    expect(screen.getByText('Enter an email address like name@example.com.')).toBeOnTheScreen();
    expect(services.server.fetch).not.toHaveBeenCalled();
  });

  test('disables sending while offline', async () => {
    const { services } = await renderApp({ url: '/sign-in' });

    act(() => services.network.emit(false));

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Email me a code' })).toBeDisabled();
  });

  test('keeps the address when the server is down', async () => {
    await renderApp({ url: '/sign-in' });

    await submitEmail();

    expect(screen.getByText('We can’t reach the server')).toBeOnTheScreen();
    expect(screen.getByDisplayValue(EMAIL)).toBeOnTheScreen();
  });

  test.each([
    [429, 'rate_limited', /try again in 2 minutes/],
    [503, 'mail_unavailable', 'We couldn’t send the email'],
    [422, 'undeliverable_email', 'That address can’t receive email'],
  ])('explains %i %s', async (status, errorCode, expectedText) => {
    const services = createFakeServices();
    refuseOnce(services, status, errorCode, { 'retry-after': '90' });
    await renderApp({ url: '/sign-in', services });

    await submitEmail();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('sends no second code after going back and continuing', async () => {
    const { services, getPathname } = await openCodeScreen();

    await press('Back');
    await press('Email me a code');

    expect(getPathname()).toBe('/sign-in-code');
    expect(services.server.fetch).toHaveBeenCalledTimes(1);
  });

  test('is replaced by the account when already signed in', async () => {
    const app = await renderApp({ url: '/sign-in', services: await createSignedInServices() });

    expect(app.getPathname()).toBe('/account');
  });
});

describe('code screen', () => {
  test('signs in on the sixth digit and returns to the screen that asked', async () => {
    const { services, getPathname } = await openCodeScreen();
    respondOnce(services, 201, SESSION);

    await typeText(CODE_LABEL, '482913');

    expect(getPathname()).toBe('/account');
    expect(screen.getByText('Signed in as')).toBeOnTheScreen();
  });

  test('clears a wrong code and shows the attempts left', async () => {
    const { services } = await openCodeScreen();

    await submitWrongCode(services);

    expect(screen.getByText(/4 attempts left/)).toBeOnTheScreen();
    expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('');
  });

  test('offers a new code at once after five wrong attempts', async () => {
    const { services } = await openCodeScreen();

    for (let index = 0; index < 5; index += 1) await submitWrongCode(services);

    expect(screen.getByText('Too many attempts')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
  });

  test('says that the code has expired after ten minutes', async () => {
    const { services } = await openCodeScreen();

    await advanceClock(services, 600_000);

    expect(screen.getByText('That code has expired')).toBeOnTheScreen();
  });

  test('counts down to the resend', async () => {
    const { services } = await openCodeScreen();

    await advanceClock(services, 6000);

    expect(screen.getByText('Send a new code in 0:24')).toBeOnTheScreen();
  });

  test('restarts the countdown after a resend', async () => {
    const { services } = await openCodeScreen();
    await advanceClock(services, 30_000);
    respondOnce(services, 204);

    await press('Send a new code');

    expect(screen.getByText('Send a new code in 0:30')).toBeOnTheScreen();
  });

  test('retries the same digits after a server failure', async () => {
    const { services } = await openCodeScreen();
    await typeText(CODE_LABEL, '482913');
    respondOnce(services, 201, SESSION);

    await press('Sign in');

    expect(screen.getByText('Signed in as')).toBeOnTheScreen();
  });

  test('leads to the email screen when no code was requested', async () => {
    const app = await renderApp({ url: '/sign-in-code' });

    expect(app.getPathname()).toBe('/sign-in');
  });
});

describe('account screen', () => {
  test.each([
    ['signing out', () => press('Sign out')],
    ['deleting the account', deleteAccount],
  ])('%s leaves the user signed out with unchanged habits', async (_description, runAction) => {
    const app = await openAccount();
    const expectedData = app.readStoredData();
    respondOnce(app.services, 204);

    await runAction();
    await app.restart('/account');

    expect(screen.getByText('You’re signed out')).toBeOnTheScreen();
    expect(app.readStoredData()).toEqual(expectedData);
  });

  test('sends nothing when the deletion is cancelled', async () => {
    const { services } = await openAccount();

    await press('Delete account');
    await press('Cancel');

    expect(services.server.fetch).not.toHaveBeenCalled();
  });

  test('stays signed in when the deletion fails', async () => {
    await openAccount();

    await deleteAccount();

    expect(screen.getByText('We can’t reach the server')).toBeOnTheScreen();
    expect(screen.getByText('Signed in as')).toBeOnTheScreen();
  });

  test('says that the account is not deleted when the session has expired', async () => {
    const { services } = await openAccount();
    refuseOnce(services, 401, 'invalid_session');

    await deleteAccount();

    expect(screen.getByText('Sign in again to delete your account.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign in again' })).toBeOnTheScreen();
  });
});
