import { createInterface } from 'node:readline/promises';
import { text } from 'node:stream/consumers';

/** Asks at a terminal without echoing, or takes what was piped in. */
export async function readPassword(): Promise<string> {
  if (!process.stdin.isTTY) return (await text(process.stdin)).replace(/\r?\n$/, '');

  process.stderr.write('Password: ');
  const terminal = createInterface({ input: process.stdin, terminal: true });
  try {
    return await terminal.question('');
  } finally {
    terminal.close();
    process.stderr.write('\n');
  }
}
