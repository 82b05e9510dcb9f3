const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('woff2');

// On the web a module runs when it is first used, so a start does not pay for screens that it does not show.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = async (entries, options, ...rest) => {
  const defaults = await getTransformOptions(entries, options, ...rest);
  return { ...defaults, transform: { ...defaults.transform, inlineRequires: options.platform === 'web' } };
};

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
