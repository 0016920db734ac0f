import type { UserData } from '@habit/core';
import type { Page } from '@playwright/test';
import { DataRepository } from '../../apps/mobile/src/store/persistence/data-repository';
import { createMemoryStorage } from '../../dev/stand-ins/memory-storage';

/** Returns what the next launch of the app in `page` would load. */
export async function readStoredData(page: Page): Promise<UserData> {
  const entries = await page.evaluate(() => {
    const { dataStorage } = window.previewServices;
    return dataStorage.getAllKeys().map((key) => [key, dataStorage.getString(key)]);
  });
  const dataStorage = createMemoryStorage();
  for (const [key, value] of entries) dataStorage.set(key, value);
  const repository = new DataRepository({ dataStorage, recoveryStorage: createMemoryStorage() });
  return repository.getState().data;
}
