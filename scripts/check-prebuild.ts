import assert from 'node:assert/strict';
import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';

// Generates the native projects, which takes no vendor's SDK, and checks what they ask of the phone.

// A copy, so that the operator's own native projects and Firebase files are neither read nor touched.
const PROJECT = resolve('.cache/prebuild');
const SOURCES = ['package.json', 'app.config.ts', 'firebase-files.js', 'react-native.config.js', 'assets'];
const HTTPS = { EXPO_PUBLIC_SERVER_URL: 'https://flips.example.com' };
const FIREBASE_PACKAGES = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];
const PLACEHOLDERS = {
  'google-services.json': '{ "project_info": { "project_id": "placeholder" }, "client": [] }',
  'GoogleService-Info.plist':
    '<?xml version="1.0" encoding="UTF-8"?><plist version="1.0"><dict><key>PROJECT_ID</key><string>placeholder</string></dict></plist>',
};
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';

const read = (path: string): string => readFileSync(join(PROJECT, path), 'utf8');
const captures = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map(([, name = '']) => name).sort();

function run(program: string, words: string[], settings: Record<string, string> = {}): SpawnSyncReturns<string> {
  const env = {
    PATH: process.env.PATH,
    HOME: process.env.HOME,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_GIT_STATUS: '1',
    ...settings,
  };
  const script = createRequire(resolve('app/package.json')).resolve(`expo/bin/${program}`);
  return spawnSync(process.execPath, [script, ...words], { cwd: PROJECT, env, encoding: 'utf8' });
}

function tryPrebuild(settings: Record<string, string>, files: Record<string, string> = {}): SpawnSyncReturns<string> {
  rmSync(PROJECT, { recursive: true, force: true });
  mkdirSync(PROJECT, { recursive: true });
  for (const name of SOURCES) cpSync(join('app', name), join(PROJECT, name), { recursive: true });
  if (existsSync('app/node_modules'))
    symlinkSync(resolve('app/node_modules'), join(PROJECT, 'node_modules'), 'junction');
  for (const [name, text] of Object.entries(files)) writeFileSync(join(PROJECT, name), text);
  return run('cli', ['prebuild', '--no-install'], settings);
}

function prebuild(...choices: Parameters<typeof tryPrebuild>): void {
  const { status, stderr } = tryPrebuild(...choices);
  assert.equal(status, 0, stderr);
}

function assertFirebase(isOn: boolean): void {
  for (const platform of ['android', 'ios']) {
    const { dependencies } = JSON.parse(
      run('autolinking', ['react-native-config', '--json', '--platform', platform]).stdout,
    ) as { dependencies: object };
    assert.ok('react-native-maps' in dependencies);
    assert.deepEqual(
      FIREBASE_PACKAGES.filter((name) => name in dependencies),
      isOn ? FIREBASE_PACKAGES : [],
      `linked on ${platform}`,
    );
  }
  assert.equal(read('android/app/build.gradle').includes('com.google.gms.google-services'), isOn);
  assert.equal(read('android/app/build.gradle').includes('com.google.firebase.crashlytics'), isOn);
  assert.equal(read('ios/Flipwright/AppDelegate.swift').includes('FirebaseApp.configure()'), isOn);
  assert.equal(/"ios.useFrameworks": "dynamic"/.test(read('ios/Podfile.properties.json')), isOn);
  for (const file of ['android/app/google-services.json', 'ios/Flipwright/GoogleService-Info.plist'])
    assert.equal(existsSync(join(PROJECT, file)), isOn, file);
}

function assertRelease(): void {
  const [manifest, plist] = [read(MANIFEST), read('ios/Flipwright/Info.plist')];
  assert.deepEqual(
    captures(manifest, /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g),
    ['INTERNET', 'READ_EXTERNAL_STORAGE', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE'],
  );
  // The development launcher adds the first, and a build step of its own takes it out of a release.
  assert.deepEqual(captures(plist, /<key>NS(\w+)UsageDescription</g), ['LocalNetwork', 'PhotoLibrary']);
  assert.match(plist, /Flipwright uses the photos that you choose/);
  assert.match(manifest, /android:usesCleartextTraffic="false"/);
  assert.match(plist, /NSAllowsArbitraryLoads<\/key>\s*<false\/>\s*<key>NSAllowsLocalNetworking<\/key>\s*<false\/>/);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:autoVerify="true"[^]*android:scheme="https" android:host="flips\.example\.com"/);
  assert.match(read('ios/Flipwright/Flipwright.entitlements'), /applinks:flips\.example\.com/);
  assert.match(read('android/app/build.gradle'), /applicationId 'com\.flipwright\.app'/);
}

const CHECKS: Record<string, () => void> = {
  'a release with no Firebase files and no maps key'() {
    prebuild(HTTPS);
    assertRelease();
    assertFirebase(false);
    assert.doesNotMatch(read(MANIFEST), /geo\.API_KEY/);
  },
  'a release with both'() {
    prebuild({ ...HTTPS, ANDROID_MAPS_KEY: 'placeholder' }, PLACEHOLDERS);
    assertRelease();
    assertFirebase(true);
    assert.match(read(MANIFEST), /geo\.API_KEY" android:value="placeholder"/);
  },
  'a release refuses a plain-http server'() {
    const { status, stderr } = tryPrebuild({ EXPO_PUBLIC_SERVER_URL: 'http://flips.example.com' });
    assert.notEqual(status, 0);
    assert.match(stderr, /A release build needs an https/);
  },
  'a development build accepts one'() {
    prebuild({ APP_VARIANT: 'development', EXPO_PUBLIC_SERVER_URL: 'http://flips.example.com' });
    assert.match(read(MANIFEST), /android:usesCleartextTraffic="true"/);
    assert.match(read('android/app/build.gradle'), /applicationId 'com\.flipwright\.app\.dev'/);
  },
};

for (const [name, check] of Object.entries(CHECKS)) {
  check();
  console.log(`ok: ${name}`);
}
rmSync(PROJECT, { recursive: true });
