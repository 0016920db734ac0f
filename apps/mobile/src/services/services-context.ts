import { createRequiredContext } from './required-context';
import type {
  Clock,
  Cryptography,
  Files,
  Haptics,
  KeyValueStorage,
  Lifecycle,
  Network,
  Pickers,
  SecureStorage,
  ServerConnection,
  System,
} from './device-services';
import type { Reminders } from './reminders';
import type { Speech } from './speech';

/** Everything that an entry point hands to the app. */
export interface Services {
  /** The user's data. Only the store writes here. */
  dataStorage: KeyValueStorage;
  /** A separate file with the last good copy of the user's data. */
  recoveryStorage: KeyValueStorage;
  /** State of this phone that no backup file holds. */
  deviceStorage: KeyValueStorage;
  secureStorage: SecureStorage;
  clock: Clock;
  cryptography: Cryptography;
  files: Files;
  haptics: Haptics;
  lifecycle: Lifecycle;
  network: Network;
  pickers: Pickers;
  reminders: Reminders;
  server: ServerConnection;
  speech: Speech;
  system: System;
}

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
