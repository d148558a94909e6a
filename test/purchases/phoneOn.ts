import { ServerPurchases } from '../../src/pro/ServerPurchases';
import { fakePlatform } from '../fakes/fakePlatform';

/** A platform of fakes whose purchases are the real ones, from the server at `serverUrl`. */
export function phoneOn(serverUrl, parts = {}) {
  const platform = fakePlatform(parts);
  return { ...platform, purchases: new ServerPurchases(serverUrl, platform) };
}
