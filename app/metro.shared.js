const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

/** The bundler's settings, the same for the release and the dev project. */
exports.createMetroConfig = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  // A module runs on first use, so opening the app costs only what Today needs.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  const inApp = (file) => path.relative(projectRoot, path.join(__dirname, file));
  return withUniwindConfig(config, {
    cssEntryFile: inApp('global.css'),
    dtsFile: inApp('src/uniwind-env.d.ts'),
  });
};
