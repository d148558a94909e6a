import { existsSync, readdirSync } from 'node:fs';
import { parse } from 'plist';
import { BROWSED_SERVICE_TYPES } from '../../src/devices/type/ruleTable';
import { PROBE_SERVICE_TYPE } from '../../src/phone/bonjour/LocalNetworkPermission';
import { captures, projectPath, readText } from './projectFiles';

const info = parse(readText('ios/Lanterm/Info.plist'));
const project = readText('ios/Lanterm.xcodeproj/project.pbxproj');

test('Info.plist lists exactly the Bonjour types that a scan browses', () => {
  expect([...info.NSBonjourServices].sort()).toEqual([...BROWSED_SERVICE_TYPES].sort());
});

test('Info.plist lists the type by which the permission is checked', () => {
  expect(info.NSBonjourServices).toContain(PROBE_SERVICE_TYPE);
});

test('the app explains the permissions that it uses, and no others', () => {
  const explained = Object.keys(info).filter(key => key.endsWith('UsageDescription') && info[key]);

  expect(explained.sort()).toEqual([
    'NSFaceIDUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ]);
});

test("the app is entitled to the Wi-Fi's name", () => {
  const [file] = captures(project, /CODE_SIGN_ENTITLEMENTS = (.+);/g);

  expect(parse(readText(`ios/${file}`))).toEqual({
    'com.apple.developer.networking.wifi-info': true,
  });
});

test('an iPhone can be turned on its side', () => {
  expect(info.UISupportedInterfaceOrientations).toEqual(
    expect.arrayContaining([
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ]),
  );
});

test('the privacy manifest declares no tracking', () => {
  expect(parse(readText('ios/Lanterm/PrivacyInfo.xcprivacy')).NSPrivacyTracking).toBe(false);
});

test('Xcode compiles every Swift file', () => {
  const files = readdirSync(projectPath('ios/Lanterm')).filter(file => file.endsWith('.swift'));

  expect(captures(project, /(\w+\.swift) in Sources \*\/,/g).sort()).toEqual(files.sort());
});

test('a debug build loads an entry point that exists', () => {
  const [entry] = captures(readText('ios/Lanterm/AppDelegate.swift'), /forBundleRoot: "(.+)"/g);

  expect(existsSync(projectPath(`${entry}.ts`))).toBe(true);
});
