import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { afterAll, afterEach } from 'vitest';
import { waitUntil } from './processes.js';

const DEFAULT_POSTGRES_PORT = 5432;

/** Starts a loopback TCP proxy for targetUrl. A fault lasts until clearFault or the test's end. */
export async function startFaultProxy(targetUrl) {
  const { hostname, port } = new URL(targetUrl);
  const clients = new Set();
  let fault = null;

  const server = createServer((client) => {
    const target = connect(Number(port || DEFAULT_POSTGRES_PORT), hostname);
    clients.add(client);
    for (const [source, destination] of [
      [client, target],
      [target, client],
    ]) {
      source.setNoDelay();
      source.on('data', (chunk) => {
        if (fault && chunk.toString().toLowerCase().includes(fault.trigger)) {
          fault.hasOccurred = true;
          if (fault.type === 'disconnect') client.destroy();
        } else {
          destination.write(chunk);
        }
      });
      source.on('error', () => destination.destroy());
      source.on('close', () => destination.end());
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function dropConnections() {
    for (const client of clients) client.destroy();
    clients.clear();
  }

  function clearFault() {
    // A connection that has lost data cannot continue.
    if (fault?.type === 'hang') dropConnections();
    fault = null;
  }

  afterEach(clearFault);
  afterAll(() => {
    server.close();
    dropConnections();
  });

  return {
    url: Object.assign(new URL(targetUrl), { host: `127.0.0.1:${server.address().port}` }).href,
    clearFault,
    waitForFault: () => waitUntil(() => fault.hasOccurred),
    /** On data that contains trigger, `hang` discards it and `disconnect` closes the connection. */
    setFault(type, trigger = '') {
      fault = { type, trigger };
    },
  };
}
