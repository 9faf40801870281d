import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** How to start the machine's own Chromium: `CHROMIUM_PATH`, or the one on PATH. */
export function chromiumOptions() {
  const executablePath =
    (process.env.CHROMIUM_PATH as string | undefined) ??
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  return {
    executablePath,
    args: ['--disable-gpu', '--disable-quic', '--use-fake-device-for-media-stream'],
  };
}
