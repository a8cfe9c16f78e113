process.env.TZ = 'UTC';

const UNTRANSPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@maplibre/maplibre-react-native',
  'heroui-native',
  'uniwind',
  'lucide-react-native',
];

module.exports = {
  globalSetup: '<rootDir>/test/phone/support/compile-styles.js',
  maxWorkers: '100%',
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/phone/*.test.ts?(x)', `<rootDir>/test/phone/${platform}/*.test.ts?(x)`],
    roots: ['<rootDir>/test/phone'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.js'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: { '\\.css$': `<rootDir>/.cache/styles.${platform}.js`, '^@/(.*)': '<rootDir>/src/$1' },
    transform: Object.fromEntries(
      ['\\.[jt]sx?$', '\\.mjs$'].map((files) => [
        files,
        [
          'babel-jest',
          {
            presets: [['babel-preset-expo', { lazyImports: true }]],
            caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform },
          },
        ],
      ]),
    ),
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`, '/.cache/styles'],
  })),
};
