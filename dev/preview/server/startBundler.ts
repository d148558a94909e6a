import path from 'node:path';
import { createConnectMiddleware, loadConfig, mergeConfig, type MetroConfig } from 'metro';

const ROOT = path.join(__dirname, '../../..');

export type Bundler = Awaited<ReturnType<typeof createConnectMiddleware>>;

export interface BundlerOptions {
  /** Whether a reload shows edits to the source. */
  watch?: boolean;
  /** Where Metro keeps its list of the project's files between runs. */
  fileMapCacheDirectory?: string;
}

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
export async function startBundler({
  watch = false,
  fileMapCacheDirectory,
}: BundlerOptions): Promise<Bundler> {
  const config = mergeConfig(await loadConfig({ cwd: ROOT }), WEB_RENDERER, {
    fileMapCacheDirectory,
    maxWorkers: 2,
    reporter: {
      update(event) {
        if (event.type === 'bundling_error') console.error(event.error.message);
      },
    },
  });
  return createConnectMiddleware(config, { watch, waitForBundler: true });
}
