import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Browser, Page } from 'playwright-core';
import {
  startDemoNetwork,
  type DemoNetwork,
  type DemoOptions,
} from '../../../dev/demo/startDemoNetwork';
import { startPreview } from '../../../dev/preview/server/startPreview';
import { launchChromium } from './launchChromium';
import { newPhonePage, type PhoneOptions } from './newPhonePage';

/** Long enough for a first bundle, with an empty cache on a busy machine. */
export const START_TIMEOUT_MS = 300_000;

export interface BrowserPreview {
  demo: DemoNetwork;
  browser: Browser;
  url: string;
  /** Opens the app as on a fresh install. */
  openApp(options?: PhoneOptions): Promise<Page>;
  stop(): Promise<void>;
}

/** Starts the demo network, a preview on it with its bundle ready, and Chromium. */
export async function startBrowserPreview(options?: DemoOptions): Promise<BrowserPreview> {
  const stops: (() => Promise<void>)[] = [];
  async function stop(): Promise<void> {
    for (const stopOne of stops.splice(0).reverse()) await stopOne();
  }

  try {
    const browser = await launchChromium();
    stops.push(() => browser.close());
    const demo = await startDemoNetwork(options);
    stops.push(demo.stop);
    // In Jest's sandbox Metro cannot read back its list of files, as `instanceof Map` fails there.
    const fileMapCacheDirectory = await mkdtemp(path.join(tmpdir(), 'lanterm-metro-'));
    stops.push(() => rm(fileMapCacheDirectory, { recursive: true }));
    const { url, stop: stopPreview } = await startPreview(demo, { fileMapCacheDirectory });
    stops.push(stopPreview);
    await buildBundle(url);
    return { demo, browser, url, stop, openApp: phone => openApp(browser, url, phone) };
  } catch (error) {
    await stop();
    throw error;
  }
}

async function buildBundle(url: string): Promise<void> {
  const response = await fetch(`${url}/dev/preview/main.bundle?platform=web&dev=true`);
  const body = await response.text();
  if (!response.ok) throw new Error(JSON.parse(body).message);
}

async function openApp(browser: Browser, url: string, phone?: PhoneOptions): Promise<Page> {
  const page = await newPhonePage(browser, phone);
  await page.goto(`${url}/app`);
  return page;
}
