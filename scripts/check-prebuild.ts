// Runs `expo prebuild` on a temporary copy of the project and checks the generated native projects.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, it } from 'node:test';

import plist from '@expo/plist';
import { AndroidConfig, XML } from 'expo/config-plugins';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'RECORD_AUDIO',
];

interface SceneManifest {
  UISceneConfigurations: Record<string, { UISceneDelegateClassName: string }[]>;
}

interface AutolinkedModule {
  packageName: string;
  projects?: { sourceDir: string }[];
}

const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'gatefold-prebuild-'));
const appManifestPath = path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
const { readAndroidManifestAsync } = AndroidConfig.Manifest;

function runCommand(command: string, args: string[]): string {
  return execFileSync(path.resolve('node_modules/.bin', command), args, {
    cwd: projectDirectory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function listAutolinkedModules(platform: 'apple' | 'android'): AutolinkedModule[] {
  const output = runCommand('expo-modules-autolinking', [
    'resolve',
    '--platform',
    platform,
    '--json',
  ]);
  return JSON.parse(output).modules;
}

function readInfoPlist(): Record<string, unknown> {
  const text = fs.readFileSync(path.join(projectDirectory, 'ios/Gatefold/Info.plist'), 'utf8');
  return plist.parse(text);
}

/** Gradle merges the libraries' permissions into the app's, except those that the app removes. */
async function listAndroidPermissions(): Promise<string[]> {
  const libraryManifestPaths = listAutolinkedModules('android')
    .flatMap(({ projects = [] }) => projects)
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(manifestPath));
  const manifests = await Promise.all(
    [appManifestPath, ...libraryManifestPaths].map((file) => XML.readXMLAsync({ path: file })),
  );
  const permissions = (manifests as AndroidConfig.Manifest.AndroidManifest[])
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map(({ $ }) => ({ name: $['android:name'], isRemoved: $['tools:node'] === 'remove' }));
  const names = new Set(permissions.map(({ name }) => name));
  permissions.filter(({ isRemoved }) => isRemoved).forEach(({ name }) => names.delete(name));
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

before(() => {
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(input, path.join(projectDirectory, input), { recursive: true });
  }
  fs.symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runCommand('expo', ['prebuild', '--no-install']);
});

after(() => fs.rmSync(projectDirectory, { recursive: true }));

it('declares a delegate for the app scene and for the external display scene', () => {
  const { UISceneConfigurations } = readInfoPlist().UIApplicationSceneManifest as SceneManifest;
  const delegates = Object.entries(UISceneConfigurations).map(([role, [configuration]]) => [
    role,
    configuration.UISceneDelegateClassName,
  ]);
  assert.deepEqual(Object.fromEntries(delegates), {
    UIWindowSceneSessionRoleApplication: 'EXExpoAppSceneDelegate',
    UIWindowSceneSessionRoleExternalDisplayNonInteractive: 'ExternalDisplaySceneDelegate',
  });
});

it('lets the external display module reach the React Native factory', () => {
  const source = fs.readFileSync(
    path.join(projectDirectory, 'ios/Gatefold/AppDelegate.swift'),
    'utf8',
  );
  assert.match(source, /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
});

for (const platform of ['apple', 'android'] as const) {
  it(`autolinks the external display module on ${platform}`, () => {
    const packageNames = listAutolinkedModules(platform).map(({ packageName }) => packageName);
    assert.ok(packageNames.includes('external-display'), `Autolinked: ${packageNames.join(', ')}`);
  });
}

it('has its own microphone and photo permission texts on iOS', () => {
  const infoPlist = readInfoPlist();
  assert.match(String(infoPlist.NSMicrophoneUsageDescription), /^Gatefold /);
  assert.match(String(infoPlist.NSPhotoLibraryUsageDescription), /^Gatefold /);
});

it('asks for no other permission on iOS', () => {
  const usageKeys = Object.keys(readInfoPlist()).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), [
    // Added by the dev launcher, whose build phase removes it from release builds.
    'NSLocalNetworkUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

it('has no background mode on iOS', () => {
  assert.deepEqual(readInfoPlist().UIBackgroundModes ?? [], []);
});

it('asks only for the permissions that it uses on Android', async () => {
  assert.deepEqual(await listAndroidPermissions(), EXPECTED_ANDROID_PERMISSIONS);
});

it('allows no cleartext traffic to the internet on iOS', () => {
  const transportSecurity = readInfoPlist().NSAppTransportSecurity as Record<string, unknown>;
  assert.deepEqual(
    { ...transportSecurity },
    { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
  );
});

it('allows no cleartext traffic in Android release builds', async () => {
  const { manifest } = await readAndroidManifestAsync(appManifestPath);
  assert.notEqual(manifest.application?.[0].$['android:usesCleartextTraffic'], 'true');
});

it('compiles the patched iOS packages from source', () => {
  const properties = JSON.parse(
    fs.readFileSync(path.join(projectDirectory, 'ios/Podfile.properties.json'), 'utf8'),
  );
  assert.equal(properties['ios.buildReactNativeFromSource'], 'true');
  assert.equal(properties.EXPO_USE_PRECOMPILED_MODULES, 'false');
});

it('raises the size limit of AsyncStorage on Android', () => {
  const text = fs.readFileSync(path.join(projectDirectory, 'android/gradle.properties'), 'utf8');
  assert.match(text, /^AsyncStorage_db_size_in_MB=64$/m);
});
