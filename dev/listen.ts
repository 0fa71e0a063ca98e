import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';

export const LOOPBACK = '127.0.0.1';

/** Listens on loopback and gives the port. */
export async function listen(server: Server, port = 0) {
  await once(server.listen(port, LOOPBACK), 'listening');
  return (server.address() as AddressInfo).port;
}

/** A port to name in settings before its server starts. */
export async function freePort(preferred = 0): Promise<number> {
  const probe = createServer();
  const port = await listen(probe, preferred).catch(() => listen(probe));
  await once(probe.close(), 'close');
  return port;
}
