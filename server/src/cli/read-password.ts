import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

/** Asks at a terminal without echoing, or takes what was piped in. */
export async function readPassword(): Promise<string> {
  if (!process.stdin.isTTY) return (await text(process.stdin)).replace(/\r?\n$/, '');

  // This turns the echo off, so it comes before the prompt.
  const terminal = createInterface({ input: process.stdin, terminal: true });
  process.stderr.write('Password: ');
  try {
    for await (const line of terminal) return line;
    throw new Error('Cancelled.');
  } finally {
    terminal.close();
    process.stderr.write('\n');
  }
}
