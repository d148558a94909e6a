import { reaction } from 'mobx';
import type { Root } from '../platform/Navigator';
import type { Platform } from '../platform/Platform';
import { createApp, type App } from './createApp';
import { registeredScreens } from './registeredScreens';

export function startApp(platform: Platform): App {
  const { navigator } = platform;
  const app = createApp(platform);
  const root = (): Root => (app.settings.onboarded ? 'tabs' : 'onboarding');
  const showRoot = (): void => navigator.setRoot(root());

  navigator.register(registeredScreens(app, platform));
  const loaded = app.load().then(() => reaction(root, showRoot));
  navigator.onLaunch(() => void loaded.then(showRoot));
  return app;
}
