import { listMarks, toIsoDate } from '@habit/core';
import { act, screen } from 'expo-router/testing-library';
import { I18nManager } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildRecord, buildUserData } from '../../../../../test/support/builders';
import { advanceTime, press, renderApp, resumeApp } from '../../../test/render-app';

// `buildRecord` starts a habit on Monday 1 June 2026.
const buildWalk = (days, settings?) =>
  buildUserData([buildRecord({ name: 'Walk', days })], settings);
const listMarkDates = (app) =>
  listMarks(app.readStoredData().records[0].marks).map(({ day }) => toIsoDate(day));

describe('after flying west across the date line', () => {
  async function flyFromTokyoToLosAngeles() {
    const app = await renderApp({
      data: buildWalk('ddd'),
      now: '2026-06-03T03:00Z',
      timeZone: 'Asia/Tokyo',
    });
    app.services.clock.timeZone = 'America/Los_Angeles';
    await resumeApp(app.services);
    return app;
  }

  test('the mark dated tomorrow is ignored, with no prompt', async () => {
    const app = await flyFromTokyoToLosAngeles();
    await advanceTime(2000);

    expect(screen.getByText('2 days')).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/');
  });

  test('the mark counts once its date arrives', async () => {
    const app = await flyFromTokyoToLosAngeles();

    await resumeApp(app.services, '2026-06-03T17:00Z');

    expect(screen.getByText('3 days')).toBeOnTheScreen();
  });
});

test('resuming in another time zone uses that zone’s date', async () => {
  const { services } = await renderApp({
    data: buildWalk('d'),
    now: '2026-06-01T15:30Z',
    timeZone: 'UTC',
  });

  services.clock.timeZone = 'Asia/Tokyo';
  await resumeApp(services);

  expect(screen.getByText('27 May – 2 Jun')).toBeOnTheScreen();
});

test('a Board left open across midnight gains the new day, and a tap stores that date', async () => {
  const app = await renderApp({
    data: buildWalk('d'),
    now: '2026-06-01T23:59:30Z',
    timeZone: 'UTC',
  });

  app.services.clock.setTime('2026-06-02T00:00:00Z');
  await advanceTime(30_000);
  await press('Walk, Tuesday 2 June, clear');

  expect(listMarkDates(app)).toEqual(['2026-06-01', '2026-06-02']);
});

test('resuming the next morning returns from an earlier page to the new day', async () => {
  const { services } = await renderApp({
    data: buildWalk('d'),
    now: '2026-06-01T20:00Z',
    timeZone: 'UTC',
  });
  await press('Earlier week');

  await resumeApp(services, '2026-06-02T07:00Z');

  expect(screen.getByText('27 May – 2 Jun')).toBeOnTheScreen();
});

test('a render after midnight uses one date for the header, the cells and the streak', async () => {
  const data = buildUserData([buildRecord({ name: 'Sugar', kind: 'break' })]);
  const { services } = await renderApp({ data, now: '2026-06-03T23:59:59Z', timeZone: 'UTC' });
  services.clock.setTime('2026-06-04T00:00:01Z');

  await press('Earlier week');
  await press('Later week');

  expect(screen.getByText('28 May – 3 Jun')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/4 June/)).toBeNull();
  expect(screen.getByText('2 days clean')).toBeOnTheScreen();
});

test('before the day’s start hour, the Board still ends on the previous date', async () => {
  await renderApp({
    data: buildWalk('', { dayStartHour: 3 }),
    now: '2026-06-02T01:00Z',
    timeZone: 'UTC',
  });

  expect(screen.getByText('26 May – 1 Jun')).toBeOnTheScreen();
});

describe('in a right-to-left layout', () => {
  beforeEach(() => {
    jest.replaceProperty(I18nManager, 'isRTL', true);
  });
  afterEach(() => jest.restoreAllMocks());

  test('a tap stores the date of its cell', async () => {
    const app = await renderApp({ data: buildWalk('dd'), now: '2026-06-03T12:00Z' });

    await press('Walk, Wednesday 3 June, clear');

    expect(listMarkDates(app)).toContain('2026-06-03');
  });

  test('a swipe to the left shows the week before', async () => {
    await renderApp({ data: buildWalk('dd'), now: '2026-06-03T12:00Z' });

    act(() =>
      fireGestureHandler(getByGestureTestId('week-swipe'), [
        { state: State.ACTIVE, translationX: -20 },
        { state: State.END, translationX: -300, velocityX: 0 },
      ]),
    );
    await advanceTime();

    expect(screen.getByText('21 – 27 May')).toBeOnTheScreen();
  });
});
