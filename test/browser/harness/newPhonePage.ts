import type { Browser, Page } from 'playwright-core';

export interface PhoneOptions {
  width?: number;
  height?: number;
  dark?: boolean;
}

/** A blank page with a touch screen and storage of its own. */
export function newPhonePage(browser: Browser, options: PhoneOptions = {}): Promise<Page> {
  const { width = 390, height = 844, dark = false } = options;
  return browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    colorScheme: dark ? 'dark' : 'light',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
}
