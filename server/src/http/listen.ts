import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { Settings } from '../settings';

// Longer than a proxy keeps an idle connection, so it never sends into one that is closing.
const KEEP_ALIVE_MS = 130_000;

function explainRefusal(error: NodeJS.ErrnoException, { port, host }: Settings): string {
  if (error.code === 'EADDRINUSE')
    return `Port ${port} is in use: stop what holds it, or set PORT.`;
  if (error.code === 'EACCES')
    return `This user may not open port ${port}: set PORT to 1024 or above.`;
  return `Cannot listen on ${host ?? 'this machine'} (${error.message}): check HOST and PORT.`;
}

export async function listen(app: RequestListener, settings: Settings) {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, app);
  await once(server.listen(settings.port, settings.host), 'listening').catch((error: unknown) => {
    throw new Error(explainRefusal(error as Error, settings));
  });

  return {
    address: server.address(),
    /** Takes no more connections, and waits for the requests under way. */
    async stop() {
      // Node closes only the connections that are idle at this moment; the rest would be used again.
      server.prependListener('request', (_request, response) =>
        response.setHeader('Connection', 'close'),
      );
      const idle = setInterval(() => server.closeIdleConnections(), 100);
      await once(server.close(), 'close');
      clearInterval(idle);
    },
  };
}
