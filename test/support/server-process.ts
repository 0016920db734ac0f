import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs the production entry on a free loopback port. The working directory must be the root. */
export function spawnServer(environment: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'apps/server/src/main.ts'], {
    env: {
      NODE_ENV: 'production',
      MAIL_FROM: 'sign-in@example.com',
      AUTH_SECRET: 's'.repeat(32),
      PORT: '0',
      ...environment,
    },
  });
  const exitCode = once(child, 'exit').then(([code]) => code as number | null);

  /** Resolves with the address in the first line of output. */
  async function readAddress(): Promise<string> {
    const line = await Promise.race([once(child.stdout, 'data').then(String), exitCode]);
    if (typeof line !== 'string') throw new Error(`The server exited with code ${line}`);
    return (JSON.parse(line) as { address: string }).address;
  }

  return { child, exitCode, readAddress };
}
