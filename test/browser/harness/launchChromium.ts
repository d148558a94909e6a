import { chromium, type Browser } from 'playwright-core';
import which from 'which';

const USUAL_PLACES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Keeps the browser itself, and any link that a test opens, on loopback. */
const NO_WAY_OUT = [
  '--disable-background-networking',
  '--no-proxy-server',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
];

export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium(), args: NO_WAY_OUT });
}

function findChromium(): string {
  const { CHROMIUM } = process.env;
  for (const place of CHROMIUM ? [CHROMIUM] : USUAL_PLACES) {
    const program = which.sync(place, { nothrow: true });
    if (program) return program;
  }
  throw new Error('Chromium was not found. Install it, or set CHROMIUM to its program.');
}
