import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

/** Binds `port` and releases it again. Port 0 asks the system for a free one. */
async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

export function findFreePort(): Promise<number> {
  return probePort(0);
}

export async function assertPortIsFree(port: number, variableName: string): Promise<void> {
  await probePort(port).catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot listen on port ${port} (${error.code}). Free it, or set ${variableName} to another.`,
    );
  });
}

/** This computer's address on the local network, or undefined when it has no network. */
export function findLanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}
