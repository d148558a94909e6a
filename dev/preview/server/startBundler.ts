import path from 'node:path';
import { createConnectMiddleware, loadConfig, mergeConfig, type MetroConfig } from 'metro';

const ROOT = path.join(__dirname, '../../..');

export type Bundler = Awaited<ReturnType<typeof createConnectMiddleware>>;

/** Picks the renderer and nothing else: every stand-in is an argument in `main.ts`. */
const WEB_RENDERER: MetroConfig = {
  resolver: {
    platforms: ['web'],
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false, mainFields: ['browser', 'module', 'main'] },
        name === 'react-native' ? 'react-native-web' : name,
        platform,
      ),
  },
  transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
};

/** Metro as the phones use it, but for the renderer. */
export async function startBundler(watch: boolean): Promise<Bundler> {
  const config = mergeConfig(await loadConfig({ cwd: ROOT }), WEB_RENDERER, {
    maxWorkers: 2,
    reporter: {
      update(event) {
        if (event.type === 'bundling_error') console.error(event.error.message);
      },
    },
  });
  return createConnectMiddleware(config, { watch, waitForBundler: true });
}
