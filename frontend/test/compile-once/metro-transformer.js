const { transform } = require('react-native-css-interop/dist/metro/transformer');
const share = require('./share');

const markers = /EXPO_OS|Platform\W+(OS|select)/;

exports.transform = (config, projectRoot, file, data, options) => {
  const compile = () => transform(config, projectRoot, file, data, options);
  if (options.type !== 'module' || !/\.[cm]?[jt]sx?$/.test(file)) return compile();
  return share({ file, source: String(data), platform: options.platform, markers }, compile);
};
