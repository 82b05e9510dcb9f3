// Checks the native projects that `expo prebuild` writes. It works in a copy, and builds nothing.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { expo } from './lib/expo.mjs';
import { root } from './lib/run.mjs';

const project = fs.mkdtempSync(path.join(os.tmpdir(), 'resident-prebuild-'));
process.on('exit', () => fs.rmSync(project, { recursive: true, force: true }));
for (const source of ['app.config.ts', 'package.json', 'assets', 'lib/tokens.json']) {
  fs.cpSync(path.join(root, 'frontend', source), path.join(project, source), { recursive: true });
}
const packages = path.join(root, 'node_modules');
fs.symlinkSync(packages, path.join(project, 'node_modules'), 'junction');
expo(['prebuild', '--no-install', '--template', path.join(packages, 'expo/template.tgz')], { cwd: project });

const read = (file) => fs.readFileSync(path.resolve(project, file), 'utf8');
const manifest = read('android/app/src/main/AndroidManifest.xml');
const plist = read('ios/Resident/Info.plist');

// Android merges each library's own manifest into the app's.
const { dependencies } = JSON.parse(read('package.json'));
const libraries = Object.keys(dependencies)
  .map((name) => path.join(packages, name, 'android/src/main/AndroidManifest.xml'))
  .filter((file) => fs.existsSync(file))
  .map(read);
const tags = [manifest, ...libraries].flatMap((text) => text.match(/<uses-permission[^>]*>/g) ?? []);
const namesIn = (some) => new Set(some.map((tag) => /permission\.(\w+)/.exec(tag)[1]));
const removed = namesIn(tags.filter((tag) => tag.includes('tools:node="remove"')));
assert.deepEqual([...namesIn(tags)].filter((name) => !removed.has(name)).sort(), [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  // The photo picker needs these two up to Android 12.
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
]);
assert.match(manifest, /android:allowBackup="false"/);
assert.match(manifest, /android:scheme="resident"/);
assert.match(manifest, /updates\.ENABLED" android:value="false"/);
assert.match(read('android/app/src/main/res/values-b+da/strings.xml'), /Beboer/);

const usages = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];
assert.deepEqual(plist.match(/NS\w+UsageDescription/g), usages);
for (const [language, word] of [
  ['da', 'billede'],
  ['en', 'photo'],
]) {
  const texts = read(`ios/Resident/Supporting/${language}.lproj/InfoPlist.strings`);
  for (const usage of usages) assert.match(texts, new RegExp(`${usage} = ".*${word}`));
}
assert.match(plist, /<string>resident<\/string>/);
assert.match(plist, /Inter_600SemiBold\.ttf/);
assert.match(plist, /UIInterfaceOrientationLandscapeLeft/);

for (const file of [
  'android/app/src/main/res/font/xml_inter.xml',
  'android/app/src/main/res/mipmap-xxhdpi/ic_launcher_foreground.webp',
  'android/app/src/main/res/drawable-xxhdpi/splashscreen_logo.png',
  'ios/Resident/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
  'ios/Resident/Images.xcassets/SplashScreenLogo.imageset/image.png',
]) {
  assert.ok(fs.existsSync(path.join(project, file)), `${file} is missing`);
}
console.log('The Android and iOS configuration is as intended.');
