import { getDayState, toDayNumber } from '@habit/core';
import { act, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildRecord, buildUserData } from '../../../../../test/support/builders';
import { advanceTime, press, renderApp } from '../../../test/render-app';

// The fake clock says Wednesday 13 January 2027.
const buildNewWalk = () => buildUserData([buildRecord({ name: 'Walk', createdAt: '2027-01-13' })]);

test('a fresh install shows the empty state and the Add button', async () => {
  await renderApp();

  expect(screen.getByText('No habits yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add a habit' })).toBeOnTheScreen();
});

test('a suggestion on the empty Board adds that habit', async () => {
  const app = await renderApp();

  await press('No sugar');

  expect(app.readStoredData().records[0].habit).toMatchObject({ name: 'No sugar', kind: 'break' });
});

test('three taps on a build day show done, then rest, then clear', async () => {
  await renderApp({ data: buildNewWalk() });

  await press('Walk, Wednesday 13 January, clear');
  await press('Walk, Wednesday 13 January, done');
  await press('Walk, Wednesday 13 January, rest day');

  expect(screen.getByLabelText('Walk, Wednesday 13 January, clear')).toBeOnTheScreen();
});

test('three taps on a break day show slip, then rest, then clear', async () => {
  const sugar = buildRecord({ name: 'Sugar', kind: 'break', createdAt: '2027-01-13' });
  await renderApp({ data: buildUserData([sugar]) });

  await press('Sugar, Wednesday 13 January, clear');
  await press('Sugar, Wednesday 13 January, slip');
  await press('Sugar, Wednesday 13 January, rest day');

  expect(screen.getByLabelText('Sugar, Wednesday 13 January, clear')).toBeOnTheScreen();
});

test('days that are not due show blank and do not break the streak', async () => {
  const swim = buildRecord({
    name: 'Swim',
    scheduleType: 'weekdays',
    weekdays: [2, 4],
    createdAt: '2026-12-30',
    days: '.d....d .d....d',
  });
  await renderApp({ data: buildUserData([swim]) });

  expect(screen.getByLabelText('Swim, Tue, Thu, streak 4 days')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/not due$/)).toHaveLength(5);
});

test('a break habit with a slip four days ago has a streak of 3', async () => {
  const sugar = buildRecord({
    name: 'Sugar',
    kind: 'break',
    createdAt: '2027-01-03',
    days: '......s',
    reflections: [{ date: '2027-01-09', dismissed: true }],
  });
  await renderApp({ data: buildUserData([sugar]) });

  expect(screen.getByText('3 days clean')).toBeOnTheScreen();
});

test('a mark on an earlier page updates the streak and survives a restart', async () => {
  const walk = buildRecord({
    name: 'Walk',
    createdAt: '2027-01-02',
    days: 'd. ddddddd dd',
    reflections: [{ date: '2027-01-03', dismissed: true }],
  });
  const app = await renderApp({ data: buildUserData([walk]) });

  await press('Earlier week');
  await press('Walk, Sunday 3 January, missed');
  await app.restart();
  await press('Earlier week');

  expect(screen.getByLabelText('Walk, Sunday 3 January, done')).toBeOnTheScreen();
  expect(screen.getByText('11 days')).toBeOnTheScreen();
});

test('the header counts what is done and what is left today', async () => {
  const records = ['Walk', 'Read'].map((name) => buildRecord({ name, createdAt: '2027-01-13' }));
  await renderApp({ data: buildUserData(records) });

  await press('Walk, Wednesday 13 January, clear');

  expect(screen.getByText('1 done · 1 to go')).toBeOnTheScreen();
});

test('finishing the day is celebrated', async () => {
  const { services } = await renderApp({ data: buildNewWalk() });

  await press('Walk, Wednesday 13 January, clear');

  expect(screen.getByText('All done for today')).toBeOnTheScreen();
  expect(services.haptics.play).toHaveBeenCalledWith('success');
});

test('passing the best run is celebrated', async () => {
  const walk = buildRecord({
    createdAt: '2027-01-08',
    days: 'dd.dd',
    reflections: [{ date: '2027-01-10', dismissed: true }],
  });
  await renderApp({ data: buildUserData([walk]) });

  await press('Walk, Wednesday 13 January, clear');

  expect(screen.getByText('Best run · 3 days')).toBeOnTheScreen();
});

test('a tap before the start date offers to move the start and mark that day', async () => {
  const app = await renderApp({ data: buildNewWalk() });

  await press('Walk, Tuesday 12 January, not due');
  await press('Start on Tue 12 Jan');

  const [{ habit, marks }] = app.readStoredData().records;
  expect(habit.createdAt).toBe('2027-01-12');
  expect(getDayState(marks, toDayNumber('2027-01-12'))).toBe('done');
});

test('a failed write leaves the cell unchanged and says so', async () => {
  const { services } = await renderApp({ data: buildNewWalk() });
  services.dataStorage.remainingWriteCount = 0;

  await press('Walk, Wednesday 13 January, clear');

  expect(screen.getByLabelText('Walk, Wednesday 13 January, clear')).toBeOnTheScreen();
  expect(screen.getByText(/That change wasn’t saved/)).toBeOnTheScreen();
});

test('the page after today is disabled', async () => {
  await renderApp({ data: buildNewWalk() });

  expect(screen.getByRole('button', { name: 'Later week' })).toBeDisabled();
});

test('Today returns from an earlier page', async () => {
  await renderApp({ data: buildNewWalk() });
  await press('Earlier week');
  await press('Earlier week');

  await press('Today');

  expect(screen.getByText('7 – 13 January')).toBeOnTheScreen();
});

test('a swipe to the right shows the week before', async () => {
  await renderApp({ data: buildNewWalk() });

  act(() =>
    fireGestureHandler(getByGestureTestId('week-swipe'), [
      { state: State.ACTIVE, translationX: 20 },
      { state: State.END, translationX: 300, velocityX: 0 },
    ]),
  );
  await advanceTime();

  expect(screen.getByText('31 Dec – 6 Jan')).toBeOnTheScreen();
});
