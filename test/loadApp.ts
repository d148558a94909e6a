import { createApp } from '../src/app/createApp';
import { fakePlatform } from './fakes/fakePlatform';

const apps = [];

afterEach(() => apps.splice(0).forEach(app => app.dispose()));

/**
 * The app's stores without its screens, on fakes but for the parts of the platform given.
 * To restart the app, load it again with the `platform` that this returns.
 */
export async function loadApp({ pro = false, ...parts } = {}) {
  const platform = fakePlatform(parts);
  const app = createApp(platform);
  apps.push(app);
  await app.load();
  await app.network.requestPermission();
  if (pro) platform.purchases.grantPro();
  return { app, platform };
}
