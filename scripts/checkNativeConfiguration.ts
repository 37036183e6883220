import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { LANGUAGES } from '@/models/settings/settings';

import appConfig from '../app.json';

// Generates the native projects in a temporary copy, which needs no platform SDK, and asserts the privacy settings.

const PREBUILD_INPUTS = ['app.json', 'package.json', 'index.ts', 'assets', 'modules', 'native-locales', 'plugins'];
const PERMISSION_TEXT_KEYS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];
const CONTAINER_ID = `iCloud.${appConfig.expo.ios.bundleIdentifier}`;

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'foalio-prebuild-'));

function runProjectCommand(...commandArguments: string[]): string {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return execFileSync('npx', ['--no', '--', ...commandArguments], { cwd: projectDirectory, env, encoding: 'utf8' });
}

function readIosFile(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, 'ios/Foalio', relativePath), 'utf8');
}

function readPropertyList(fileName: string): Record<string, unknown> {
  return plist.parse(readIosFile(fileName)) as Record<string, unknown>;
}

function readManifest(): Promise<AndroidConfig.Manifest.AndroidManifest> {
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
}

void describe('the generated native configuration', () => {
  before(() => {
    for (const input of PREBUILD_INPUTS) cpSync(input, path.join(projectDirectory, input), { recursive: true });
    symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
    runProjectCommand('expo', 'prebuild', '--no-install');
  });

  after(() => rmSync(projectDirectory, { recursive: true }));

  void it('turns off the Android cloud backup', async () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest());
    assert.equal(application.$['android:allowBackup'], 'false');
  });

  for (const permission of [
    'android.permission.RECORD_AUDIO',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'com.google.android.c2dm.permission.RECEIVE',
  ]) {
    void it(`removes ${permission} from the merged manifest`, async () => {
      const entries = (await readManifest()).manifest['uses-permission'] ?? [];
      const mergeRules = entries.filter(({ $ }) => $['android:name'] === permission).map(({ $ }) => $['tools:node']);
      assert.deepEqual(mergeRules, ['remove']);
    });
  }

  void it('has no push entitlement', () => {
    assert.equal(readPropertyList('Foalio.entitlements')['aps-environment'], undefined);
  });

  void it('declares only the camera and the photo library on iOS', () => {
    const usageKeys = Object.keys(readPropertyList('Info.plist')).filter((key) => key.endsWith('UsageDescription'));
    assert.deepEqual(usageKeys.sort(), PERMISSION_TEXT_KEYS);
  });

  void it('does not expose the database in the Files app', () => {
    assert.ok(!readPropertyList('Info.plist').UIFileSharingEnabled);
  });

  for (const key of PERMISSION_TEXT_KEYS) {
    void it(`translates ${key} into every language`, () => {
      const pattern = new RegExp(`${key}"? = "(.+)";`);
      const texts = LANGUAGES.flatMap(
        (language) => pattern.exec(readIosFile(`Supporting/${language}.lproj/InfoPlist.strings`))?.[1] ?? [],
      );
      assert.equal(new Set(texts).size, LANGUAGES.length);
    });
  }

  void it('entitles the iCloud container of the bundle identifier', () => {
    const entitlements = readPropertyList('Foalio.entitlements');
    assert.deepEqual(entitlements['com.apple.developer.ubiquity-container-identifiers'], [CONTAINER_ID]);
  });

  void it('shows the same container in the Files app', () => {
    assert.deepEqual(Object.keys(readPropertyList('Info.plist').NSUbiquitousContainers ?? {}), [CONTAINER_ID]);
  });

  void it('permits the background task', () => {
    const identifiers = readPropertyList('Info.plist').BGTaskSchedulerPermittedIdentifiers;
    assert.deepEqual(identifiers, ['com.expo.modules.backgroundtask.processing']);
  });

  void it('links the iCloud module', () => {
    const linkedModules = runProjectCommand('expo-modules-autolinking', 'resolve', '--platform', 'apple', '--json');
    assert.match(linkedModules, /IcloudBackupModule/);
  });
});
