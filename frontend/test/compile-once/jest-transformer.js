const babelJest = require('babel-jest');
const share = require('./share');

exports.createTransformer = (options) => {
  const babel = babelJest.createTransformer(options);
  return {
    getCacheKey: babel.getCacheKey,
    process: (source, file, context) =>
      share({ file, source, platform: options.caller.platform, markers: /EXPO_OS/ }, () =>
        babel.process(source, file, context),
      ),
  };
};
