import { XMLParser } from 'fast-xml-parser';
import { existsSync } from 'node:fs';
import { dependencies } from '../../package.json';
import { captures, projectPath, readText } from './projectFiles';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: tag => tag === 'uses-permission',
});

function readXml(file) {
  return parser.parse(readText(file));
}

const { manifest } = readXml('android/app/src/main/AndroidManifest.xml');

/** The permissions that are left once the libraries' manifests are merged into ours. */
function mergedPermissions() {
  const libraries = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(file => existsSync(projectPath(file)))
    .map(file => readXml(file).manifest);
  const entries = [manifest, ...libraries].flatMap(each => each['uses-permission'] ?? []);
  const removed = entries.filter(entry => entry.node === 'remove').map(entry => entry.name);
  const kept = entries.map(entry => entry.name).filter(name => !removed.includes(name));
  return [...new Set(kept)].map(name => name.replace('android.permission.', '')).sort();
}

test('the app has only the permissions that it uses', () => {
  expect(mergedPermissions()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CHANGE_WIFI_MULTICAST_STATE',
    'INTERNET',
    'USE_BIOMETRIC',
  ]);
});

// To go further, declare ACCESS_LOCAL_NETWORK and ask for it in androidNetworking.ts.
test('the target SDK is one that needs no local-network permission', () => {
  const [target] = captures(readText('android/build.gradle'), /targetSdkVersion = (\d+)/g);

  expect(Number(target)).toBeLessThan(37);
});

test('nothing is backed up', () => {
  expect(manifest.application.allowBackup).toBe('false');
});

test('no files are transferred to a new phone', () => {
  const resource = manifest.application.dataExtractionRules.replace('@', '');
  const rules = readXml(`android/app/src/main/res/${resource}.xml`)['data-extraction-rules'];

  const excluded = rules['device-transfer'].exclude.map(rule => rule.domain);

  expect(excluded).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
});

test('the WebView reports no metrics', () => {
  expect(manifest.application['meta-data']).toContainEqual({
    name: 'android.webkit.WebView.MetricsOptOut',
    value: 'true',
  });
});

test('no build of ours is given the debug key', () => {
  expect(captures(readText('android/app/build.gradle'), /signingConfig\b[ =]+(.+)/g)).toEqual([
    'signingConfigs.findByName("release")',
  ]);
});

test('a debug build loads an entry point that exists', () => {
  const application = readText('android/app/src/main/java/app/lanterm/MainApplication.kt');
  const [entry] = captures(application, /getJSMainModuleName\(\): String = "(.+)"/g);

  expect(existsSync(projectPath(`${entry}.ts`))).toBe(true);
});
