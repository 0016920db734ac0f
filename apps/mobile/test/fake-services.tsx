import { parseIsoDate, toIsoDate } from '@habit/core';
import { TextInput } from 'react-native';
import { createFakeReminders } from '../../../dev/stand-ins/fake-reminders';
import { FakeSpeech } from '../../../dev/stand-ins/fake-speech';
import { createMemoryStorage } from '../../../dev/stand-ins/memory-storage';
import { createPlainSecureStorage } from '../../../dev/stand-ins/plain-secure-storage';
import { nodeCryptography } from '../../../test/support/node-cryptography';

/** Wednesday 13 January 2027. */
const NOW = '2027-01-13T09:41:00Z';

function createFakeClock(now: string, timeZone: string) {
  const clock = {
    timeZone,
    timestamp: Date.parse(now),
    setTime(time: string) {
      clock.timestamp = Date.parse(time);
    },
    getTimestamp: () => clock.timestamp,
    getTimeZone: () => clock.timeZone,
    uses24HourClock: () => true,
  };
  return clock;
}

/** A subscribable flag. `emit` reports a new value. */
function createSignal({ isReplayed }) {
  const listeners = new Set<(value: boolean) => void>();
  let currentValue = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      if (isReplayed) listener(currentValue);
      return () => listeners.delete(listener);
    },
    emit(value: boolean) {
      currentValue = value;
      [...listeners].forEach((listener) => listener(value));
    },
  };
}

/** Each picker is a text input labelled "LABEL picker", which takes YYYY-MM-DD or HH:mm. */
const pickers = {
  DatePicker: ({ label, value, onChange }) => (
    <TextInput
      aria-label={`${label} picker`}
      value={toIsoDate(value)}
      onChangeText={(text) => onChange(parseIsoDate(text))}
    />
  ),
  TimePicker: ({ label, value, onChange }) => (
    <TextInput aria-label={`${label} picker`} value={value} onChangeText={onChange} />
  ),
};

export function createFakeServices({ now = NOW, timeZone = 'Europe/London' } = {}) {
  return {
    dataStorage: createMemoryStorage(),
    recoveryStorage: createMemoryStorage(),
    deviceStorage: createMemoryStorage(),
    secureStorage: createPlainSecureStorage(createMemoryStorage()),
    clock: createFakeClock(now, timeZone),
    cryptography: nodeCryptography,
    files: { shareFile: jest.fn(async () => {}), pickFile: jest.fn(async () => null) },
    haptics: { play: jest.fn() },
    lifecycle: createSignal({ isReplayed: false }),
    network: createSignal({ isReplayed: true }),
    pickers,
    reminders: createFakeReminders(),
    server: {
      baseUrl: 'https://server.test',
      fetch: jest.fn(() => Promise.reject(new TypeError('Network request failed'))),
    },
    speech: new FakeSpeech(),
    system: {
      openAppSettings: jest.fn(async () => {}),
      openUrl: jest.fn(async () => {}),
      openAuthSession: jest.fn(async () => null),
      copyText: jest.fn(async () => {}),
      applyTheme: jest.fn(),
    },
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
