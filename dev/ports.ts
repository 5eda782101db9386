import {once} from 'node:events';
import {createServer, type AddressInfo} from 'node:net';

export const LOOPBACK = '127.0.0.1';

async function bindBriefly(port: number): Promise<number> {
  const server = createServer().listen(port, LOOPBACK);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

export function findFreePort(): Promise<number> {
  return bindBriefly(0);
}

export async function requireFreePorts(ports: number[]): Promise<void> {
  for (const port of ports) {
    await bindBriefly(port).catch(() => {
      throw new Error(
        `Port ${port} is taken. Stop the program that uses it, then try again.`,
      );
    });
  }
}
