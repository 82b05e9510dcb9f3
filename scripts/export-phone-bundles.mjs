// Bundles the app for both phones, which catches imports that only the web accepts.
import { expo } from './lib/expo.mjs';

// One at a time: NativeWind writes its compiled styles to one place.
for (const platform of ['android', 'ios']) {
  expo([
    'export',
    '--platform',
    platform,
    '--no-minify',
    '--no-bytecode',
    '--output-dir',
    `../dist/${platform}`,
  ]);
}
