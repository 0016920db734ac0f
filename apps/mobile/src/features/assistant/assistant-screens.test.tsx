import { ASSISTANT_TIMEOUT_MS, listMarks, MAX_USER_TEXT_LENGTH } from '@habit/core';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { buildRecord, buildUserData } from '../../../../../test/support/builders';
import { advanceTime, press, renderApp, typeText } from '../../../test/render-app';
import { getLastRequestBody, respondOnce, stallOnce } from '../../../test/server-steps';
import { createSignedInServices } from '../../../test/signed-in-services';

const WALK = buildRecord({ name: 'Walk', createdAt: '2027-01-10', days: 'rdd' });
const OFFLINE_TITLE = 'Assistant needs a connection';

async function openSignedIn() {
  const services = await createSignedInServices();
  return renderApp({ url: '/assistant', data: buildUserData([WALK]), services });
}

async function sendMessage(text = 'I walked on Sunday') {
  await typeText('Message', text);
  await press('Send');
}

async function runTool(services, name, toolArguments) {
  respondOnce(services, 200, {
    text: '',
    toolCalls: [{ id: 'call-1', name, arguments: toolArguments }],
  });
  respondOnce(services, 200, { text: 'All done.' });
  await sendMessage();
}

const markSunday = (services) =>
  runTool(services, 'setMark', { habitName: 'Walk', date: '2027-01-10', state: 'done' });

async function navigateTo(url) {
  act(() => router.navigate(url));
  await advanceTime();
}

describe('chat', () => {
  test('confirms a change with a chip and the reply', async () => {
    const { services } = await openSignedIn();

    await markSunday(services);

    expect(screen.getByText('Marked Walk done Sun 10 Jan')).toBeOnTheScreen();
    expect(screen.getByText('All done.')).toBeOnTheScreen();
  });

  test('undoes a change from its chip', async () => {
    const { services, readStoredData } = await openSignedIn();
    await markSunday(services);

    await press(/^Undo/);

    expect(listMarks(readStoredData().records[0].marks)[0].state).toBe('rest');
    expect(screen.getByText('Undone')).toBeOnTheScreen();
  });

  test("shows the habit's row with a summary", async () => {
    const { services } = await openSignedIn();

    await runTool(services, 'getSummary', { habitName: 'Walk' });

    expect(screen.getByLabelText('Walk, Monday 11 January, done')).toBeOnTheScreen();
  });

  test('leads to Backups when the report target is not linked', async () => {
    const { services, getPathname } = await openSignedIn();
    await runTool(services, 'writeReport', { target: 'github' });

    await press(/^Link/);

    expect(getPathname()).toBe('/backups');
  });

  test('sends a suggested reply', async () => {
    const { services } = await openSignedIn();
    respondOnce(services, 200, { text: 'Today?', suggestedReplies: ['Yes', 'No'] });
    await sendMessage();

    await press('Yes');

    expect(getLastRequestBody(services).messages.at(-1)).toEqual({ role: 'user', text: 'Yes' });
  });

  test('withdraws the suggested replies after a habit is archived', async () => {
    const { services } = await openSignedIn();
    respondOnce(services, 200, { text: 'Was that today?', suggestedReplies: ['Yes', 'No'] });
    await sendMessage();
    await navigateTo('/habits/walk/edit');

    await press(/^Archive/);
    await navigateTo('/assistant');

    expect(screen.getByText('Was that today?')).toBeOnTheScreen();
    expect(screen.queryByText('Yes')).toBeNull();
  });

  test('shows a typing indicator while it waits', async () => {
    const { services } = await openSignedIn();
    stallOnce(services);

    await sendMessage();

    expect(screen.getByLabelText('Assistant is typing')).toBeOnTheScreen();
  });

  test('keeps an overlong message unsent', async () => {
    await openSignedIn();

    await typeText('Message', 'x'.repeat(MAX_USER_TEXT_LENGTH + 1));

    expect(screen.getByText(/over 1000 characters/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('says what is sent until the notice is dismissed', async () => {
    const { restart } = await openSignedIn();
    await press('Got it');

    await restart('/assistant');

    expect(screen.getByText('How did it go?')).toBeOnTheScreen();
    expect(screen.queryByText('Before you start')).toBeNull();
  });

  test('keeps the transcript and the draft after leaving the screen', async () => {
    const { services } = await openSignedIn();
    await markSunday(services);
    await typeText('Message', 'And today');

    await press('Back');
    await press('Assistant');

    expect(screen.getByText('All done.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('And today');
  });

  test('is cleared by signing out', async () => {
    const { services } = await openSignedIn();
    await markSunday(services);
    await navigateTo('/account');

    await press('Sign out');
    await navigateTo('/assistant');

    expect(screen.getByText('Sign in to use the assistant')).toBeOnTheScreen();
    expect(screen.queryByText('All done.')).toBeNull();
  });
});

describe('chat availability', () => {
  test('leads a signed-out user to sign-in', async () => {
    const { getPathname } = await renderApp({ url: '/assistant' });

    await press('Sign in');

    expect(getPathname()).toBe('/sign-in');
  });

  test('disables the input and the microphone while offline', async () => {
    const { services } = await openSignedIn();

    act(() => services.network.emit(false));

    expect(screen.getByText(OFFLINE_TITLE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Start a voice call' })).toBeDisabled();
  });

  test('puts being offline before the sign-in prompt', async () => {
    const { services } = await renderApp({ url: '/assistant' });

    act(() => services.network.emit(false));

    expect(screen.getByText(OFFLINE_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText('Sign in')).toBeNull();
  });
});

describe('a failed message', () => {
  test.each([
    [429, 'Assistant busy, try again'],
    [500, 'The assistant isn’t available'],
    [401, 'Sign in again to carry on'],
  ])('keeps its text and is not retried after status %i', async (status, expectedTitle) => {
    const { services } = await openSignedIn();
    respondOnce(services, status, { errorCode: 'any', message: '' });

    await sendMessage('I walked');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByText('I walked')).toBeOnTheScreen();
    expect(services.server.fetch).toHaveBeenCalledTimes(1);
  });

  test('times out after 20 seconds', async () => {
    const { services } = await openSignedIn();
    stallOnce(services);
    await sendMessage();

    await advanceTime(ASSISTANT_TIMEOUT_MS);

    expect(screen.getByText('The assistant took too long')).toBeOnTheScreen();
  });

  test('is sent once more by Try again', async () => {
    const { services } = await openSignedIn();
    await sendMessage('I walked');
    respondOnce(services, 200, { text: 'All done.' });

    await press('Try again');

    expect(getLastRequestBody(services).messages).toEqual([{ role: 'user', text: 'I walked' }]);
    expect(screen.queryByText('Try again')).toBeNull();
  });
});
