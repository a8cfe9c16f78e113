const { mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const { projectRoot, transformer, transformerPath } = require('../../../metro.config');

/** Compiles global.css with the app's own Metro transformer, so that the tests see the styles that a phone gets. */
module.exports = async () => {
  mkdirSync('.cache', { recursive: true });
  for (const platform of ['ios', 'android']) {
    const { output } = await require(transformerPath).transform(
      transformer,
      projectRoot,
      'global.css',
      readFileSync('global.css'),
      { type: 'module', platform, dev: false },
    );
    // A Metro module, whose one import is uniwind.
    const define = `const __d = (run) => run(globalThis, () => require('uniwind'), null, null, {}, {}, []);`;
    writeFileSync(`.cache/styles.${platform}.js`, define + output[0].data.code);
  }
};
