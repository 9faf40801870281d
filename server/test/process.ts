import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { serverPath } from '../src/paths';

interface LogLine {
  msg: string;
  level: number;
  address?: { port: number };
  stack?: string;
}

/** The server as a process of its own, on loopback. */
export function spawnServer(environment: Record<string, string>, onLog?: (line: LogLine) => void) {
  const child = spawn(process.execPath, ['--import', 'tsx', serverPath('src/start.ts')], {
    env: {
      ...process.env,
      PUBLIC_URL: 'http://127.0.0.1',
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const ended = Promise.all([text(child.stderr), once(child, 'close')]).then(([stderr]) => ({
    code: child.exitCode,
    stderr,
  }));
  const listening = new Promise<string>((resolve) => {
    createInterface(child.stdout).on('line', (written) => {
      // A killed process can leave half a line.
      if (!written.endsWith('"}')) return;
      const line = JSON.parse(written) as LogLine;
      if (line.address) resolve(`http://127.0.0.1:${line.address.port}`);
      onLog?.(line);
    });
  });

  return {
    ended,
    /** Its address, once it listens. */
    ready: () =>
      Promise.race([listening, ended.then(({ stderr }) => Promise.reject(new Error(stderr)))]),
    stop(signal: NodeJS.Signals) {
      child.kill(signal);
      return ended;
    },
  };
}
