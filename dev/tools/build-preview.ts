import { execFileSync } from 'node:child_process';
import path from 'node:path';

const DEV_DIRECTORY = path.join(__dirname, '..');

export const PREVIEW_OUTPUT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');

/** Exports the preview as static files, which load much faster than Metro's development bundle. */
export function buildPreview(): void {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_WEB_MODAL: '1',
  };
  const runCommand = (args: string[]) => execFileSync('npx', args, { cwd: DEV_DIRECTORY, env });
  runCommand(['setup-skia-web', 'public']);
  runCommand([
    'expo',
    'export',
    '--platform',
    'web',
    '--no-minify',
    '--output-dir',
    PREVIEW_OUTPUT_DIRECTORY,
  ]);
}
