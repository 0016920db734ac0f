import { screen } from 'expo-router/testing-library';
import { buildRecord, buildUserData } from '../../../../../test/support/builders';
import { buildData, dragSheetAway, QUESTION } from '../../../test/reflection-steps';
import { press, renderApp, resumeApp } from '../../../test/render-app';

describe('the sheet', () => {
  test('does not open after a tap that creates a miss', async () => {
    const app = await renderApp({ data: buildData('r') });

    await press('Walk, Tuesday 12 January, rest day');
    await resumeApp(app.services);

    expect(app.getPathname()).toBe('/');
  });

  test('does not reopen at a second foreground of the day', async () => {
    const app = await renderApp({ data: buildData('.') });
    await dragSheetAway();

    await resumeApp(app.services, '2027-01-13T18:00:00Z');

    expect(app.getPathname()).toBe('/');
  });

  test('opens at the first foreground of the next day', async () => {
    const app = await renderApp({ data: buildData('d') });

    await resumeApp(app.services, '2027-01-14T08:00:00Z');

    expect(screen.getByText('Walk · Wednesday 13 Jan')).toBeOnTheScreen();
  });

  test('waits for the Board when the app opens on another screen', async () => {
    const app = await renderApp({ url: '/archive', data: buildData('.') });
    expect(app.getPathname()).toBe('/archive');

    await press('Back');

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  test('does not open after westward travel', async () => {
    const app = await renderApp({
      data: buildUserData([buildRecord({ createdAt: '2026-06-01', days: 'ddd' })]),
      now: '2026-06-03T01:00:00Z',
      timeZone: 'Asia/Tokyo',
    });

    app.services.clock.timeZone = 'America/Los_Angeles';
    await resumeApp(app.services);

    expect(app.getPathname()).toBe('/');
  });

  test('does not ask about 1 June at 01:00 on 2 June when the day starts at 03:00', async () => {
    const app = await renderApp({
      data: buildUserData([buildRecord({ createdAt: '2026-06-01' })], { dayStartHour: 3 }),
      now: '2026-06-02T01:00:00Z',
      timeZone: 'UTC',
    });

    expect(app.getPathname()).toBe('/');
  });
});
