import which from 'which';

/** Launch options for the Chromium on PATH, or the one that CHROMIUM_PATH names. */
export function chromiumOptions() {
  const onPath = ['chromium', 'chromium-browser', 'google-chrome'].map((name) =>
    which.sync(name, { nothrow: true }),
  );
  const executablePath = process.env.CHROMIUM_PATH || onPath.find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
