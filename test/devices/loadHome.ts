import { loadApp } from '../loadApp';
import { Home, homeWith } from './Home';

/** The app's stores on a fake network of these hosts. The options are those of `loadApp`. */
export async function loadHome(hosts, options = {}) {
  return new Home(await loadApp({ ...homeWith(hosts), ...options }));
}

export async function scannedHome(hosts, options = {}) {
  const home = await loadHome(hosts, options);
  await home.scan();
  return home;
}

/** The app dies where it stands, and starts again on what it had stored. */
export async function restart(home, options = {}) {
  home.storage.writesLeft = 0;
  home.app.dispose();
  await home.wait(0);
  home.storage.writesLeft = Infinity;
  return new Home(await loadApp({ ...home.platform, ...options }));
}
