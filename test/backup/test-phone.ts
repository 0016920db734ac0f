import type { UserData } from '@habit/core';
import { BackupController } from '../../apps/mobile/src/features/backup/backup-controller';
import { connectHabitStore } from '../../apps/mobile/src/features/backup/data-changes';
import { HabitStore } from '../../apps/mobile/src/store/habit-store';
import { DataRepository } from '../../apps/mobile/src/store/persistence/data-repository';
import { createMemoryStorage } from '../../dev/stand-ins/memory-storage';
import { createPlainSecureStorage } from '../../dev/stand-ins/plain-secure-storage';
import { nodeCryptography } from '../support/node-cryptography';
import type { TestServer } from '../support/test-server';

export const NOW = '2026-06-10T09:00:00.000Z';

function launchApp(services) {
  const habitStore = new HabitStore(services, () => {});
  const controller = new BackupController(services, habitStore);
  connectHabitStore(controller.state, habitStore);
  return {
    services,
    habitStore,
    controller,
    getData: () => habitStore.getState().data,
    getState: () => controller.state.getState(),
    restart: () => launchApp(services),
    async restoreBackup() {
      const candidate = await controller.downloadBackup();
      habitStore.replaceData(candidate.data, 'restore');
      controller.recordRestore(candidate);
    },
    resolveConflict: (choice) =>
      controller.backUp({ choice, file: controller.state.getState().conflict }),
  };
}

/** Returns the app's store and backup controller, without screens, linked to `remote`. */
export async function createLinkedPhone(server: TestServer, remote, data?: UserData) {
  const keychain = createMemoryStorage();
  const services = {
    keychain,
    dataStorage: createMemoryStorage(),
    recoveryStorage: createMemoryStorage(),
    deviceStorage: createMemoryStorage(),
    secureStorage: createPlainSecureStorage(keychain),
    clock: { getTimestamp: () => Date.parse(NOW), getTimeZone: () => 'UTC' },
    cryptography: nodeCryptography,
    // The indirection lets a test replace `sendRequest` after the launch.
    server: { baseUrl: server.url, fetch: (url, init) => services.sendRequest(url, init) },
    sendRequest: fetch,
  };
  if (data !== undefined) new DataRepository(services).save(data);
  const phone = launchApp(services);
  const { location, standIn } = remote;
  await phone.controller.sessions[location.provider].saveTokens(standIn.account.issueTokens());
  await phone.controller.link(location);
  return phone;
}
