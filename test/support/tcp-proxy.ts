import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** `refusing` resets every connection. `unresponsive` keeps them open and drops their data. */
type ProxyMode = 'forwarding' | 'refusing' | 'unresponsive';

/** Starts a loopback proxy for the service at `targetUrl`, to simulate its outages. */
export async function startTcpProxy(targetUrl: string, defaultPort?: number) {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let mode: ProxyMode = 'forwarding';

  function forwardData(source: Socket, destination: Socket): void {
    sockets.add(source);
    source.on('data', (data) => mode === 'forwarding' && destination.write(data));
    source.on('error', () => {});
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
  }

  const listener = createServer((client) => {
    if (mode === 'refusing') {
      client.resetAndDestroy();
      return;
    }
    const upstream = connect(Number(target.port || defaultPort), target.hostname);
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  function setMode(nextMode: ProxyMode): void {
    mode = nextMode;
    if (mode === 'refusing') for (const socket of sockets) socket.destroy();
  }

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${(listener.address() as AddressInfo).port}`;
  return {
    url: url.href,
    setMode,
    async close(): Promise<void> {
      setMode('refusing');
      await once(listener.close(), 'close');
    },
  };
}
