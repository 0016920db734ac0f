import { getToday, parseBackup, type UserData } from '@habit/core';
import { App } from '@habit/mobile/src/app-root';
import { clock } from '@habit/mobile/src/native/clock';
import { cryptography } from '@habit/mobile/src/native/cryptography';
import { lifecycle } from '@habit/mobile/src/native/lifecycle';
import { createNetwork } from '@habit/mobile/src/native/network';
import { openStorage } from '@habit/mobile/src/native/storage';
import type { Services } from '@habit/mobile/src/services';
import { parseServerUrl } from '@habit/mobile/src/services/server-url';
import { DataRepository } from '@habit/mobile/src/store/persistence/data-repository';
import { createDemoData } from '../demo-data';
import { createFakeReminders } from '../stand-ins/fake-reminders';
import { createPlainSecureStorage } from '../stand-ins/plain-secure-storage';
import { browserFiles } from './browser-files';
import { browserPickers } from './browser-pickers';
import { createBrowserSpeech } from './browser-speech';
import { browserSystem } from './browser-system';
import type { PreviewOptions } from './preview-globals';

const DEFAULT_SERVER_URL = 'http://127.0.0.1:4000';

const options: PreviewOptions = window.previewOptions ?? {};
/** Chosen in public/phone.html. */
const profile = localStorage.getItem('previewProfile') ?? 'empty';
const serverUrl = options.serverUrl ?? process.env.EXPO_PUBLIC_SERVER_URL ?? DEFAULT_SERVER_URL;

const services: Services = {
  dataStorage: openStorage(`${profile}-data`),
  recoveryStorage: openStorage(`${profile}-recovery`),
  deviceStorage: openStorage(`${profile}-device`),
  secureStorage: createPlainSecureStorage(openStorage(`${profile}-secrets`)),
  clock,
  cryptography,
  files: browserFiles,
  haptics: { play: () => undefined },
  lifecycle,
  network: createNetwork(),
  pickers: browserPickers,
  reminders: createFakeReminders(options.reminderPermission),
  server: { baseUrl: parseServerUrl(serverUrl), fetch: fetch.bind(window) },
  speech: createBrowserSpeech(),
  system: browserSystem,
};

function getInitialData(): UserData | null {
  const today = getToday(clock.getTimestamp(), clock.getTimeZone(), 0);
  if (options.backup !== undefined) return parseBackup(options.backup, today);
  return profile === 'demo' ? createDemoData(today) : null;
}

const isStorageEmpty = [services.dataStorage, services.recoveryStorage].every(
  (storage) => storage.getAllKeys().length === 0,
);
const initialData = isStorageEmpty ? getInitialData() : null;
if (initialData !== null) new DataRepository(services).save(initialData);

window.previewServices = services;

export function Preview() {
  return <App services={services} />;
}
