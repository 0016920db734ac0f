import { act, screen } from 'expo-router/testing-library';
import { buildRecord, buildUserData } from '../../../../../test/support/builders';
import { press, renderApp } from '../../../test/render-app';
import { getLastRequestBody, respondOnce } from '../../../test/server-steps';
import { createSignedInServices } from '../../../test/signed-in-services';

const DETAIL_URL = '/habits/walk';
const PATTERN = 'Low energy is behind all 3 of these misses.';
const ANSWERS = ['2027-01-10', '2027-01-11', '2027-01-12'].map((date) => ({
  date,
  tags: ['energy'],
  note: 'Worked late',
}));
const buildAnswered = (options = {}) =>
  buildRecord({ createdAt: '2027-01-10', reflections: ANSWERS, ...options });

async function openDetail(record) {
  const services = await createSignedInServices();
  return renderApp({ url: DETAIL_URL, data: buildUserData([record]), services });
}

test('sends only the schedule, dates, tags and notes', async () => {
  const { services } = await openDetail(buildAnswered());

  await press('Analyse misses');

  expect(getLastRequestBody(services)).toEqual({
    habit: { kind: 'build', scheduleType: 'daily' },
    reflections: ANSWERS,
  });
});

test('keeps the pattern across a restart', async () => {
  const { services, restart } = await openDetail(buildAnswered());
  respondOnce(services, 200, { text: PATTERN });

  await press('Analyse misses');
  await restart(DETAIL_URL);

  expect(screen.getByText('Pattern · from 3 answers')).toBeOnTheScreen();
  expect(screen.getByText(PATTERN)).toBeOnTheScreen();
});

test('labels a pattern that is out of date', async () => {
  const createdAt = '2027-01-01T12:00:00.000Z';
  const patternReport = { habitId: 'walk', text: PATTERN, basedOnCount: 3, createdAt };

  await openDetail({ ...buildAnswered(), patternReport });

  expect(screen.getByText(/^Out of date/)).toBeOnTheScreen();
});

test('needs three answers whose days are still misses', async () => {
  await openDetail(buildAnswered({ days: 'd' }));

  expect(screen.getByText('Answer a few more to see a pattern')).toBeOnTheScreen();
  expect(screen.queryByText('Analyse misses')).toBeNull();
});

test('shows a failure', async () => {
  const { services } = await openDetail(buildAnswered());
  respondOnce(services, 429, {});

  await press('Analyse misses');

  expect(await screen.findByText('Assistant busy, try again')).toBeOnTheScreen();
});

test('is disabled while offline', async () => {
  const { services } = await openDetail(buildAnswered());

  act(() => services.network.emit(false));

  expect(screen.getByText('Assistant needs a connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Analyse misses' })).toBeDisabled();
});

test('leads a signed-out user to sign-in', async () => {
  const { getPathname } = await renderApp({
    url: DETAIL_URL,
    data: buildUserData([buildAnswered()]),
  });

  await press('Sign in to analyse misses');

  expect(getPathname()).toBe('/sign-in');
});
