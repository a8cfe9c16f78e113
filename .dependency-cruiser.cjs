const TEST_FILES = '(\\.test\\.tsx?$|/test/|^e2e/)';
const SHIPPED_FILES = '^(rules/src|server/src|app/src|app/index|app/launch)';

/** Paths under `app/src`, highest layer first. A layer may import only the layers after it. */
const UI_LAYERS = ['App\\.tsx', 'navigation/', 'screens/', 'layouts/', 'components/', 'lib/'];
const APP_LAYERS = [...UI_LAYERS, 'stores/', 'ports\\.ts'];

function buildAppPattern(paths) {
  return `^app/src/(${paths.join('|')})`;
}

/** Returns a rule that forbids non-test files matching `fromPattern` to import modules matching `to`. */
function forbidImport(name, fromPattern, to) {
  return { name, severity: 'error', from: { path: fromPattern, pathNot: TEST_FILES }, to };
}

function forbidAppImport(name, fromPaths, toPaths) {
  return forbidImport(name, buildAppPattern(fromPaths), { path: buildAppPattern(toPaths) });
}

const layerRules = APP_LAYERS.slice(1).map((layer) => {
  const higherLayers = APP_LAYERS.slice(0, APP_LAYERS.indexOf(layer));
  return forbidAppImport('no-import-from-higher-layer', [layer], [...higherLayers, 'effects/']);
});

module.exports = {
  forbidden: [
    { name: 'no-circular', severity: 'error', from: {}, to: { circular: true } },
    forbidImport('no-dev-code-in-release', SHIPPED_FILES, {
      path: ['^(dev|bench)/', TEST_FILES],
      pathNot: 'node_modules',
    }),
    forbidImport('no-platform-code-in-rules', '^rules/src', {
      pathNot: ['^rules/src', 'node_modules/(zod|date-fns|suncalc)/'],
    }),
    forbidImport('no-server-code-in-app', '^app/', { path: '^server/' }),
    forbidImport('no-app-code-in-server', '^server/', { path: '^app/' }),
    forbidAppImport('no-services-outside-entry-points', [...APP_LAYERS, 'effects/'], ['services/']),
    forbidAppImport(
      'no-ui-or-stores-in-services',
      ['services/'],
      ['App', 'navigation/', 'screens/', 'stores/'],
    ),
    forbidAppImport('no-ui-in-effects', ['effects/'], UI_LAYERS),
    ...layerRules,
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(?!.*node_modules).*/(dist|public|\\.expo|\\.cache)/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
