import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);
const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { tailwindCli } = require('nativewind/dist/metro/tailwind');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

/** The styles that NativeWind puts into a phone's bundle, made by the steps that it takes inside Metro. */
export async function compileStyles(platform) {
  const css = await tailwindCli(() => undefined).getCSSForPlatform({
    platform,
    input: require.resolve('../../../global.css'),
    browserslist: 'last 1 version',
    browserslistEnv: 'native',
  });
  return cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
}
