import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sirv from 'sirv';

export type PreviewServer = { url: string; close: () => void };

const DEV_DIRECTORY = path.resolve(__dirname, '../../dev');

function exportPreview(outputDirectory: string): void {
  const expoArguments = ['export', '--platform', 'web', '--output-dir', outputDirectory];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Exports the preview and serves it on a free port. When PREVIEW_URL is set, that server is used instead. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const env: NodeJS.Dict<string> = process.env;
  if (env.PREVIEW_URL) return { url: env.PREVIEW_URL, close: () => {} };

  console.log('Exporting the preview...');
  const directory = mkdtempSync(path.join(tmpdir(), 'ssokdex-preview-'));
  process.once('exit', () => rmSync(directory, { recursive: true, force: true }));
  exportPreview(directory);

  const server = createServer(sirv(directory, { single: true, etag: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const address = server.address();
  if (typeof address !== 'object' || !address)
    throw new Error(`server address is ${address}, expected a port`);
  return { url: `http://127.0.0.1:${address.port}`, close: () => server.close() };
}
