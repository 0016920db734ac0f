import { act, fireEvent, screen } from 'expo-router/testing-library';
import { buildRecord, buildUserData } from '../../../../../test/support/builders';
import { createFakeServices } from '../../../test/fake-services';
import { advanceTime, press, renderApp, resumeApp, typeText } from '../../../test/render-app';

// The fake clock says Wednesday 13 January 2027.
const buildNewRecord = (name, overrides = {}) =>
  buildRecord({ name, createdAt: '2027-01-13', ...overrides });

function renderSettings(options = {}) {
  return renderApp({ url: '/settings', ...options });
}

describe('reminder', () => {
  const PERMISSION_HINT = 'Notifications off in system settings';
  const buildReminderData = () => buildUserData([], { reminderOn: true, reminderTime: '20:00' });

  async function switchReminder(isOn) {
    fireEvent(screen.getByLabelText('Daily reminder'), 'valueChange', isOn);
    await advanceTime();
  }

  async function renderBlockedReminder() {
    const app = await renderSettings();
    app.services.reminders.permission = 'denied';
    await switchReminder(true);
    return app;
  }

  async function tapReminder(services) {
    act(() => services.reminders.tapReminder());
    await advanceTime(1000);
  }

  test('turning it on schedules it', async () => {
    const { services } = await renderSettings();

    await switchReminder(true);

    expect(services.reminders).toMatchObject({ permission: 'granted', scheduledTime: '20:00' });
  });

  test('turning it off cancels it', async () => {
    const { services } = await renderSettings({ data: buildReminderData() });

    await switchReminder(false);

    expect(services.reminders.scheduledTime).toBeNull();
  });

  test('a new time reschedules it', async () => {
    const { services } = await renderSettings({ data: buildReminderData() });

    await press('Time, 20:00');
    await typeText('Reminder time picker', '07:15');

    expect(services.reminders.scheduledTime).toBe('07:15');
  });

  test('its time follows a 12-hour system clock', async () => {
    const services = createFakeServices();
    services.clock.uses24HourClock = () => false;

    await renderSettings({ services, data: buildReminderData() });

    expect(screen.getByText('8:00 pm')).toBeOnTheScreen();
  });

  test('turning it on with permission denied shows the system-settings hint', async () => {
    await renderBlockedReminder();

    expect(screen.getByText(PERMISSION_HINT)).toBeOnTheScreen();
  });

  test('the hint opens the system settings', async () => {
    const { services } = await renderBlockedReminder();

    await press('Open settings');

    expect(services.system.openAppSettings).toHaveBeenCalledTimes(1);
  });

  test('the hint goes when the app returns with permission', async () => {
    const { services } = await renderBlockedReminder();

    services.reminders.permission = 'granted';
    await resumeApp(services);

    expect(screen.queryByText(PERMISSION_HINT)).toBeNull();
  });

  test('set in Berlin, it is scheduled for the same local time in New York', async () => {
    const data = buildReminderData();
    const { services } = await renderSettings({ data, timeZone: 'Europe/Berlin' });
    const scheduleDaily = jest.spyOn(services.reminders, 'scheduleDaily');

    services.clock.timeZone = 'America/New_York';
    await resumeApp(services);

    expect(scheduleDaily.mock.calls).toEqual([['20:00']]);
  });

  test('a failure to schedule it can be retried', async () => {
    const { services } = await renderSettings();
    jest.spyOn(services.reminders, 'scheduleDaily').mockRejectedValueOnce(new Error('injected'));
    await switchReminder(true);

    await press('Try again');

    expect(services.reminders.scheduledTime).toBe('20:00');
  });

  test('a tap on it opens the Board', async () => {
    const app = await renderSettings();
    await press('What is stored where');

    await tapReminder(app.services);

    expect(app.getPathname()).toBe('/');
  });

  test('a tap on it leaves the miss prompt open', async () => {
    const missedWalk = buildRecord({ createdAt: '2027-01-12' });
    const app = await renderApp({ data: buildUserData([missedWalk]) });
    await advanceTime(1000);

    await tapReminder(app.services);

    expect(app.getPathname()).toBe('/sheets/prompts');
  });
});

describe('week start', () => {
  // Twice a week, done on Sunday 7 and Monday 8 June 2026.
  function renderWeeklyHabit() {
    const schedule = { scheduleType: 'weeklyCount', timesPerWeek: 2 } as const;
    const gym = buildRecord({ name: 'Gym', ...schedule, createdAt: '2026-06-07', days: 'dd' });
    const data = buildUserData([gym], { weekStart: 0 });
    return renderSettings({ data, now: '2026-06-09T12:00:00Z' });
  }

  test('changes at once when no habit counts weeks', async () => {
    const app = await renderSettings({ data: buildUserData([buildNewRecord('Walk')]) });

    await press('Sun', 'radio');

    expect(app.readStoredData().settings.weekStart).toBe(0);
  });

  test('warns with the effect on a weekly streak', async () => {
    await renderWeeklyHabit();

    await press('Mon', 'radio');

    expect(screen.getByText('Streak 1 → 0')).toBeOnTheScreen();
  });

  test('changes once the warning is confirmed', async () => {
    const app = await renderWeeklyHabit();

    await press('Mon', 'radio');
    await press('Start on Monday');

    expect(app.readStoredData().settings.weekStart).toBe(1);
  });

  test('stays when the warning is cancelled', async () => {
    const app = await renderWeeklyHabit();

    await press('Mon', 'radio');
    await press('Cancel');

    expect(app.readStoredData().settings.weekStart).toBe(0);
  });
});

test('with the day starting at 03:00, the Board ends on 1 June at 01:00 on 2 June', async () => {
  const data = buildUserData([buildRecord({ createdAt: '2026-06-01', days: 'd' })]);
  await renderSettings({ data, now: '2026-06-02T01:00:00Z', timeZone: 'UTC' });

  await press('New day starts at, Midnight');
  await press('03:00', 'radio');
  await press('Back');

  expect(screen.getByLabelText('Walk, Monday 1 June, done')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Tuesday 2 June/)).toBeNull();
});

test('a chosen theme is applied after a restart', async () => {
  const app = await renderSettings();
  await press('Dark', 'radio');
  app.services.system.applyTheme.mockClear();

  await app.restart();

  expect(app.services.system.applyTheme).toHaveBeenLastCalledWith('dark');
});
