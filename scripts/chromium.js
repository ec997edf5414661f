import which from 'which';

/** `CHROMIUM`, or one on the PATH. Undefined leaves it to Playwright's own. */
export function findChromium() {
  const candidates = ['chromium', 'chromium-browser', 'google-chrome'].map((name) =>
    which.sync(name, { nothrow: true }),
  );
  return process.env.CHROMIUM ?? candidates.find(Boolean);
}

export function launchOptions() {
  return { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] };
}
