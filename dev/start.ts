// `npm run dev`: runs the server, Metro for the phone and the browser preview until interrupted.
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import concurrently from 'concurrently';
import { findLanAddress } from './server/lan-address';

const LOOPBACK_HOST = '127.0.0.1';

const serverPort = Number(process.env.PORT || 4000);
const metroPort = Number(process.env.METRO_PORT || 8081);
const previewPort = Number(process.env.PREVIEW_PORT || 8082);
const phoneHost = process.env.PHONE_HOST || findLanAddress(networkInterfaces()) || LOOPBACK_HOST;

const serverUrl = `http://${LOOPBACK_HOST}:${serverPort}`;
const phoneServerUrl = `http://${phoneHost}:${serverPort}`;
const metroHostType = phoneHost === LOOPBACK_HOST ? 'localhost' : 'lan';

const expoEnvironment = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
  // The root tsconfig.json covers both projects. Expo would generate another in each.
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  // With --host localhost, Expo would otherwise listen on ::1 alone on some systems.
  NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --dns-result-order=ipv4first`,
};

console.log(`
Habit Board is starting. Sign-in codes are printed here. Press Ctrl+C to stop.

  Browser preview   http://localhost:${previewPort}/phone.html
  Phone (Metro)     http://${phoneHost}:${metroPort}
  Server            ${serverUrl} (from the phone: ${phoneServerUrl})
`);

const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'tsx server/run-dev-server.ts',
      env: {
        PORT: serverPort,
        PREVIEW_PORT: previewPort,
        PHONE_HOST: phoneHost,
        LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
      },
    },
    {
      name: 'phone',
      command: `expo start --dev-client --host ${metroHostType} --port ${metroPort}`,
      cwd: path.join(__dirname, '../apps/mobile'),
      env: {
        ...expoEnvironment,
        EXPO_PUBLIC_SERVER_URL: phoneServerUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: phoneHost,
      },
    },
    {
      name: 'preview',
      command: `setup-skia-web public && expo start --web --host localhost --port ${previewPort}`,
      env: { ...expoEnvironment, EXPO_PUBLIC_SERVER_URL: serverUrl, EXPO_UNSTABLE_WEB_MODAL: '1' },
    },
  ],
  { cwd: __dirname, prefix: 'name', prefixColors: 'auto', padPrefix: true },
);

// Each process has already printed its own failure.
result.catch(() => {
  process.exitCode = 1;
});
