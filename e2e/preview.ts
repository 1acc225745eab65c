import { execFileSync } from 'node:child_process';
import { createReadStream, existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { chromium, type BrowserContextOptions, type Page } from 'playwright-core';

import type { DevEnvironment } from '../dev/devEnvironment';

declare global {
  const rondoDev: DevEnvironment;
}

const PREVIEW_DIRECTORY = path.resolve('dev/dist');
const CONTENT_TYPES = {
  '.html': 'text/html',
  '.css': 'text/css',
  '.js': 'text/javascript',
  '.wasm': 'application/wasm',
};
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export interface Preview {
  /** Opens the dev entry as a fresh install, on Monday 11 January 2027 at 08:00 in Berlin. */
  openPage: (options?: BrowserContextOptions, preparePage?: (page: Page) => Promise<unknown>) => Promise<Page>;
  close: () => Promise<void>;
}

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error(`None of ${CHROMIUM_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH`);
  return executablePath;
}

export function buildPreview() {
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: 'dev',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Serves the output of `buildPreview` on a loopback port and launches Chromium. */
export async function startPreview(): Promise<Preview> {
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url, 'http://localhost');
    const filePath = path.join(PREVIEW_DIRECTORY, pathname === '/' ? 'index.html' : pathname);
    if (pathname === '/favicon.ico') return void response.writeHead(204).end();
    if (!existsSync(filePath)) return void response.writeHead(404).end();
    response.setHeader('Content-Type', CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream');
    createReadStream(filePath).pipe(response);
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const browser = await chromium.launch({ executablePath: findChromium() });

  return {
    async openPage(options, preparePage) {
      const context = await browser.newContext({ locale: 'en-GB', timezoneId: 'Europe/Berlin', ...options });
      const page = await context.newPage();
      await preparePage?.(page);
      await page.goto(`http://127.0.0.1:${(server.address() as AddressInfo).port}/`);
      await page.evaluate(() => rondoDev.fakes.clock.setLocalTime('2027-01-11', '08:00'));
      return page;
    },
    async close() {
      await browser.close();
      server.close();
    },
  };
}
