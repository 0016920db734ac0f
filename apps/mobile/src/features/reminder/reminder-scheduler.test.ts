import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { createFakeReminders } from '../../../../../dev/stand-ins/fake-reminders';
import { ReminderScheduler } from './reminder-scheduler';

function createScheduler(reminders = createFakeReminders()) {
  const settings = { reminderOn: true, reminderTime: '20:00' };
  const scheduler = new ReminderScheduler(reminders, () => ({ ...settings }));
  return { reminders, settings, scheduler };
}

test('the last change wins, in whatever order the system answers', async () => {
  const changeArbitrary = fc.record({
    reminderOn: fc.boolean(),
    reminderTime: fc.constantFrom('07:00', '12:30', '20:00'),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.scheduler(),
      fc.array(changeArbitrary, { minLength: 1, maxLength: 6 }),
      async (taskScheduler, changes) => {
        const system = createFakeReminders();
        const delay =
          (operation) =>
          (...parameters) =>
            taskScheduler.schedule(Promise.resolve()).then(() => operation(...parameters));
        const { settings, scheduler } = createScheduler({
          ...system,
          getPermission: delay(system.getPermission),
          requestPermission: delay(system.requestPermission),
          scheduleDaily: delay(system.scheduleDaily),
          cancel: delay(system.cancel),
        });

        const updates = changes.map(
          delay((change) => {
            Object.assign(settings, change);
            return scheduler.synchronize();
          }),
        );
        await taskScheduler.waitFor(Promise.all(updates));

        expect(system.scheduledTime).toBe(settings.reminderOn ? settings.reminderTime : null);
      },
    ),
  );
});

test('requests no permission while the reminder is off', async () => {
  const { reminders, settings, scheduler } = createScheduler();
  settings.reminderOn = false;

  await scheduler.synchronize();

  expect(reminders.requestCount).toBe(0);
});

test('does not repeat a request that the system would allow again', async () => {
  const { reminders, scheduler } = createScheduler(createFakeReminders('undetermined'));

  await scheduler.synchronize();
  await scheduler.synchronize();

  expect(reminders.requestCount).toBe(1);
});

test('requests the permission again when the reminder is switched off and on', async () => {
  const { reminders, settings, scheduler } = createScheduler(createFakeReminders('undetermined'));

  for (const reminderOn of [true, false, true]) {
    settings.reminderOn = reminderOn;
    await scheduler.synchronize();
  }

  expect(reminders.requestCount).toBe(2);
});

test('a refusal that Android lets the app repeat counts as blocked', async () => {
  const { scheduler } = createScheduler(createFakeReminders('undetermined'));

  await scheduler.synchronize();

  expect(scheduler.status.getState().isBlocked).toBe(true);
});

test('schedules a blocked reminder, so that it arrives once notifications are allowed', async () => {
  const { reminders, scheduler } = createScheduler(createFakeReminders('denied'));

  await scheduler.synchronize();

  expect(reminders.scheduledTime).toBe('20:00');
});

test('a failed update does not stop the next one', async () => {
  const { reminders, scheduler } = createScheduler();
  vi.spyOn(reminders, 'scheduleDaily').mockRejectedValueOnce(new Error('injected failure'));

  await scheduler.synchronize();
  await scheduler.synchronize();

  expect(reminders.scheduledTime).toBe('20:00');
});
