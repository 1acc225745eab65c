import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export interface ServerProcess {
  /** Resolves to the server's URL, or to `null` when the process exits before it listens. */
  ready: Promise<string | null>;
  exit: Promise<{ exitCode: number | null; errorOutput: string }>;
  terminate: () => void;
}

/** Runs the real entry point on a free loopback port. It inherits no configuration. */
export function spawnServer(environment: Record<string, string>): ServerProcess {
  const child = spawn(process.execPath, ['--import', 'tsx', path.join(__dirname, '../src/main.ts')], {
    env: { NODE_ENV: 'production', PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let errorOutput = '';
  child.stderr.on('data', (chunk: Buffer) => (errorOutput += chunk.toString()));
  const exit = once(child, 'close').then(() => ({ exitCode: child.exitCode, errorOutput }));
  const listening = new Promise<string>((resolve) => {
    createInterface(child.stdout).on('line', (line) => {
      const url = /^Share API ready at (.*)$/.exec(line)?.[1];
      if (url) resolve(url);
    });
  });
  return { ready: Promise.race([listening, exit.then(() => null)]), exit, terminate: () => void child.kill('SIGTERM') };
}
