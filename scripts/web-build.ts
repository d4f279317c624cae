// Serves dist/ and opens it in Chromium, for the browser tests and the screen benchmark.
import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { chromium, type Browser } from 'playwright-core';
import serve from 'serve-handler';

export interface WebBuild {
  origin: string;
  browser: Browser;
  close(): Promise<void>;
}

function findChromium(): string {
  const lookUp = 'command -v chromium || command -v chromium-browser || command -v google-chrome';
  return execSync(lookUp, { encoding: 'utf8' }).trim();
}

export async function openWebBuild(): Promise<WebBuild> {
  if (!existsSync('dist/index.html')) throw new Error('There is no web build. Run `npm run build` first.');
  const browser = await chromium.launch({ executablePath: findChromium(), args: ['--disable-quic'] });
  const options = { public: 'dist', rewrites: [{ source: '**', destination: '/index.html' }] };
  const server = createServer((request, response) => void serve(request, response, options));
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    browser,
    async close() {
      await browser.close();
      server.close();
    },
  };
}
