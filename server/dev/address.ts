import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

const HOST = '127.0.0.1';

export interface Address {
  host: string;
  port: number;
  url: string;
}

/** Null where the port cannot be used. With 0, any free one. */
export async function freeAddress(wantedPort: number): Promise<Address | null> {
  const probe = createServer();
  try {
    await once(probe.listen(wantedPort, HOST), 'listening');
    const { port } = probe.address() as AddressInfo;
    return { host: HOST, port, url: `http://${HOST}:${port}` };
  } catch {
    return null;
  } finally {
    probe.close();
  }
}
