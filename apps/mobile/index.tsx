import { registerRootComponent } from 'expo';
import { App } from './src/app-root';
import { clock } from './src/native/clock';
import { cryptography } from './src/native/cryptography';
import { files } from './src/native/files';
import { haptics } from './src/native/haptics';
import { lifecycle } from './src/native/lifecycle';
import { createNetwork } from './src/native/network';
import { pickers } from './src/native/pickers';
import { createReminders } from './src/native/reminders';
import { createSecureStorage } from './src/native/secure-storage';
import { createSpeech } from './src/native/speech';
import { openStorage } from './src/native/storage';
import { system } from './src/native/system';
import type { Services } from './src/services';
import { parseServerUrl } from './src/services/server-url';

const deviceStorage = openStorage('device');

const services: Services = {
  dataStorage: openStorage('data'),
  recoveryStorage: openStorage('recovery'),
  deviceStorage,
  secureStorage: createSecureStorage(deviceStorage),
  clock,
  cryptography,
  files,
  haptics,
  lifecycle,
  network: createNetwork(),
  pickers,
  reminders: createReminders(),
  server: {
    baseUrl: parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL),
    fetch,
  },
  speech: createSpeech(),
  system,
};

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
