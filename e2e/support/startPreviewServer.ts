import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

export interface PreviewServer {
  url: string;
  stopServer(): void;
}

/** Exports the preview and serves it on a free loopback port, unless PREVIEW_URL names a server. */
export async function startPreviewServer(): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, stopServer() {} };

  execSync('npm run export:preview', { stdio: ['ignore', 'ignore', 'inherit'] });
  const server = createServer(sirv('output/preview')).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, stopServer: () => void server.close() };
}
