import {chromium, type Browser} from 'playwright-core';
import {findProgram} from '../findProgram';

export function launchBrowser(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    findProgram('chromium', 'chromium-browser', 'google-chrome');
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to a Chromium or Chrome program.',
    );
  }
  return chromium.launch({
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-gpu',
      '--disable-quic',
    ],
    // Playwright would exit at once, before the emulators are cleared away.
    handleSIGINT: false,
  });
}
