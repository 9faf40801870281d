import { once } from 'node:events';
import { createServer } from 'node:net';

/** The port that a setting names, or its default, once it is known to be free. */
export async function freePort(setting: string, usual: number): Promise<number> {
  const port = Number(process.env[setting] || usual);
  try {
    const probe = createServer().listen(port);
    await once(probe, 'listening');
    await once(probe.close(), 'close');
    return port;
  } catch (cause) {
    throw new Error(
      `Port ${port} is taken or not allowed. Stop what uses it, or choose another: ${setting}=${usual + 1} npm run dev`,
      { cause },
    );
  }
}
