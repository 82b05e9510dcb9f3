// Bundles the app for both phones, which catches imports that only the web accepts.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { expo } from './lib/expo.mjs';
import { root } from './lib/run.mjs';

const read = (...names) => fs.readFileSync(path.resolve(root, ...names), 'utf8');
const { light, dark } = JSON.parse(read('frontend/lib/tokens.json'));
const pageColours = `"--page":{light:"${light.page}",dark:"${dark.page}"}`.toLowerCase();

const PLATFORMS = ['android', 'ios'];
const folder = path.join(root, 'dist/phones');
const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
expo(['export', ...platforms, '--no-minify', '--no-bytecode', '--max-workers', '1', '--output-dir', folder], {
  env: { EXPO_OVERRIDE_METRO_CONFIG: path.join(root, 'frontend/test/compile-once/metro.config.js') },
});

for (const platform of PLATFORMS) {
  // NativeWind empties the phones' style files whenever Metro starts, and an app without them still bundles.
  const { bundle } = JSON.parse(read(folder, 'metadata.json')).fileMetadata[platform];
  assert.ok(
    read(folder, bundle).includes(pageColours),
    `The ${platform} bundle has no styles. Did another Expo command start in this folder meanwhile?`,
  );
}
