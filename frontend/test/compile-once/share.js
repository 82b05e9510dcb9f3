const compiled = new Map();

/**
 * Android and iOS compile a file alike, unless it has one of the `markers` that Babel replaces by platform.
 * Within one process, the second platform gets the first one's result.
 */
module.exports = function share({ file, source, platform, markers }, compile) {
  const key = markers.test(source) ? `${platform} ${file}` : file;
  if (!compiled.has(key)) compiled.set(key, compile());
  return compiled.get(key);
};
