const { createMetroConfig } = require('./metro.shared');

// Enables Expo's tree shaking. Set here because a .env file would also apply to the iOS widget's bundle, whose
// build fails with it.
process.env.EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH = '1';
process.env.EXPO_UNSTABLE_TREE_SHAKING = '1';

module.exports = {
  ...createMetroConfig(__dirname),
  // Metro's cache keeps these settings inlined, so a new server address would otherwise ship as the old one.
  cacheVersion: JSON.stringify(
    Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
  ),
};
