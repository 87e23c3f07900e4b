import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

export interface StaticServer {
  origin: string;
  close: () => void;
}

/** Serves a single-page web export on a free loopback port. */
export async function startStaticServer(directory: string): Promise<StaticServer> {
  const server = createServer(sirv(directory, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { origin: `http://127.0.0.1:${port}`, close: () => server.close() };
}
