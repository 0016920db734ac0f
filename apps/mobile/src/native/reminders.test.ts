import { beforeEach, expect, test, vi } from 'vitest';
import { createReminders } from './reminders';

// Models expo-notifications 57: requests are keyed by identifier, and channels keep a user's block.
const system = vi.hoisted(() => ({
  permission: {},
  permissionAfterRequest: {},
  channelCountAtRequest: 0,
  channels: new Map(),
  scheduledRequests: new Map(),
  tapListeners: new Set<() => void>(),
  handler: undefined,
}));

vi.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  setNotificationHandler: (handler) => (system.handler = handler),
  getPermissionsAsync: async () => system.permission,
  async requestPermissionsAsync() {
    system.channelCountAtRequest = system.channels.size;
    system.permission = system.permissionAfterRequest;
    return system.permission;
  },
  async setNotificationChannelAsync(id, channel) {
    if (!system.channels.has(id)) system.channels.set(id, channel);
  },
  getNotificationChannelAsync: async (id) => system.channels.get(id) ?? null,
  async scheduleNotificationAsync(request) {
    system.scheduledRequests.set(request.identifier ?? Symbol('generated identifier'), request);
  },
  cancelScheduledNotificationAsync: async (id) => void system.scheduledRequests.delete(id),
  addNotificationResponseReceivedListener(listener) {
    system.tapListeners.add(listener);
    return { remove: () => system.tapListeners.delete(listener) };
  },
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const listTriggers = () => [...system.scheduledRequests.values()].map(({ trigger }) => trigger);

beforeEach(() => {
  system.channels.clear();
  system.scheduledRequests.clear();
});

test.each([
  ['iOS before the first request', 'undetermined', false, true, 'undetermined'],
  ['iOS after a refusal', 'denied', false, false, 'denied'],
  ['either platform with permission', 'granted', true, true, 'granted'],
  ['Android 13 before the first request', 'denied', false, true, 'undetermined'],
  ['Android 13 after a final refusal', 'denied', false, false, 'denied'],
  ['Android 13 with permission but notifications off', 'denied', true, true, 'undetermined'],
  ['Android 12 with notifications off', 'denied', false, false, 'denied'],
])('maps the permission of %s', async (_name, status, granted, canAskAgain, expected) => {
  system.permission = { status, granted, canAskAgain };

  expect(await createReminders().getPermission()).toBe(expected);
});

test('a blocked Android channel counts as denied', async () => {
  const reminders = createReminders();
  system.permission = GRANTED;
  await reminders.scheduleDaily('20:00');
  system.channels.set(listTriggers()[0].channelId, { importance: 2 });

  expect(await reminders.getPermission()).toBe('denied');
});

test('a request returns the answer of the user', async () => {
  system.permission = { status: 'undetermined', canAskAgain: true };
  system.permissionAfterRequest = GRANTED;

  expect(await createReminders().requestPermission()).toBe('granted');
});

test('the channel exists before the permission is requested', async () => {
  await createReminders().requestPermission();

  expect(system.channelCountAtRequest).toBe(1);
});

test('a new time replaces the reminder of an earlier launch', async () => {
  await createReminders().scheduleDaily('20:00');

  await createReminders().scheduleDaily('08:05');

  expect(listTriggers()).toMatchObject([{ type: 'daily', hour: 8, minute: 5 }]);
});

test('cancelling removes the reminder of an earlier launch', async () => {
  await createReminders().scheduleDaily('20:00');

  await createReminders().cancel();

  expect(listTriggers()).toEqual([]);
});

test('a reminder shows while the app is open', async () => {
  createReminders();

  expect(await system.handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('a listener receives taps until it unsubscribes', () => {
  const listener = vi.fn();
  const tapReminder = () => system.tapListeners.forEach((tapListener) => tapListener());
  const unsubscribe = createReminders().subscribeToTaps(listener);

  tapReminder();
  unsubscribe();
  tapReminder();

  expect(listener).toHaveBeenCalledTimes(1);
});
