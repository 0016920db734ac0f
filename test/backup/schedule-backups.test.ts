import { MILLISECONDS_PER_DAY, parseBackup } from '@habit/core';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { scheduleBackups } from '../../apps/mobile/src/features/backup/schedule-backups';
import { buildRecord, buildUserData } from '../support/builders';
import { createGithubDirectory } from '../support/remote-directory';
import { setUpServer } from './backup-fixtures';
import { FILE_NAME, markToday, TODAY } from './phone-data';
import { createLinkedPhone, NOW } from './test-phone';

const IDLE_MS = 5000;
const getServer = setUpServer();
let remote;
let phone;

beforeEach(async () => {
  remote = createGithubDirectory(getServer().standIns);
  phone = await createLinkedPhone(getServer(), remote, buildUserData([buildRecord()]));
  await phone.controller.backUp();
});
afterEach(() => vi.useRealTimers());

function startSchedule({ isOnline = true } = {}) {
  const { controller, habitStore, services } = phone;
  const backUp = vi.spyOn(controller, 'backUp');
  const onAttentionNeeded = vi.fn();
  let setIsOnline;
  let setIsForeground;
  const network = {
    subscribe(listener) {
      setIsOnline = listener;
      listener(isOnline);
      return () => {};
    },
  };
  const lifecycle = {
    subscribe(listener) {
      setIsForeground = listener;
      return () => {};
    },
  };
  const options = { controller, habitStore, services: { ...services, network, lifecycle } };
  onTestFinished(scheduleBackups({ ...options, onAttentionNeeded }));

  /** Brings the app to the foreground, and resolves with the number of backups started so far. */
  async function countBackupsAfterResume() {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    setIsForeground(true);
    vi.advanceTimersByTime(IDLE_MS);
    vi.useRealTimers();
    await Promise.all(backUp.mock.results.map(({ value }) => value));
    return backUp.mock.calls.length;
  }
  return { countBackupsAfterResume, onAttentionNeeded, setIsOnline };
}

function setElapsedTime(elapsedMs) {
  phone.services.clock.getTimestamp = () => Date.parse(NOW) + elapsedMs;
}

function makeBackupDue() {
  markToday(phone);
  setElapsedTime(MILLISECONDS_PER_DAY);
}

test('backs up changed data after a day', async () => {
  makeBackupDue();

  expect(await startSchedule().countBackupsAfterResume()).toBe(1);
});

test('remembers a change across a restart', async () => {
  makeBackupDue();
  phone = phone.restart();

  expect(await startSchedule().countBackupsAfterResume()).toBe(1);
});

test('counts a changed setting as changed data', async () => {
  phone.habitStore.updateSettings({ weekStart: 0 });
  setElapsedTime(MILLISECONDS_PER_DAY);

  expect(await startSchedule().countBackupsAfterResume()).toBe(1);
});

test('backs up at most daily', async () => {
  markToday(phone);
  setElapsedTime(MILLISECONDS_PER_DAY - 1);

  expect(await startSchedule().countBackupsAfterResume()).toBe(0);
});

test('does not back up unchanged data', async () => {
  setElapsedTime(7 * MILLISECONDS_PER_DAY);

  expect(await startSchedule().countBackupsAfterResume()).toBe(0);
});

test('does not back up when automatic backups are off', async () => {
  makeBackupDue();
  phone.controller.state.setState({ isAutomatic: false });

  expect(await startSchedule().countBackupsAfterResume()).toBe(0);
});

test('does not retry at once after a failure', async () => {
  makeBackupDue();
  remote.standIn.interceptRequests({ ...remote.writeRequest, response: { status: 500 } });
  const schedule = startSchedule();
  await schedule.countBackupsAfterResume();

  expect(await schedule.countBackupsAfterResume()).toBe(1);
});

test('stays silent about a failure that only needs time', async () => {
  makeBackupDue();
  remote.standIn.interceptRequests({ ...remote.writeRequest, response: { status: 500 } });
  const schedule = startSchedule();

  await schedule.countBackupsAfterResume();

  expect(schedule.onAttentionNeeded).not.toHaveBeenCalled();
});

test('asks for attention once when another phone has written', async () => {
  makeBackupDue();
  remote.setFile(FILE_NAME, 'theirs');
  const schedule = startSchedule();

  await schedule.countBackupsAfterResume();
  await schedule.countBackupsAfterResume();

  expect(schedule.onAttentionNeeded).toHaveBeenCalledTimes(1);
});

test('runs one backup on reconnecting, however many were requested offline', async () => {
  phone.controller.state.setState({ isOnline: false });
  await phone.controller.backUp();
  await phone.controller.backUp();
  const schedule = startSchedule({ isOnline: false });

  schedule.setIsOnline(true);
  await schedule.countBackupsAfterResume();

  expect(await schedule.countBackupsAfterResume()).toBe(1);
});

test('sends the current data when a queued backup runs after a restart', async () => {
  phone.controller.state.setState({ isOnline: false, isAutomatic: false });
  await phone.controller.backUp();
  markToday(phone);
  phone = phone.restart();

  await startSchedule().countBackupsAfterResume();

  expect(parseBackup(remote.getFile(FILE_NAME), TODAY).records).toEqual(phone.getData().records);
});

test('keeps a backup queued while the server does not answer', async () => {
  phone.controller.state.setState({ isQueued: true });
  phone.services.sendRequest = () => Promise.reject(new TypeError('Network request failed'));

  await startSchedule().countBackupsAfterResume();

  expect(phone.getState().isQueued).toBe(true);
});
