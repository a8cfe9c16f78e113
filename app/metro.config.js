const { createMetroConfig } = require('./metro.shared');

module.exports = {
  ...createMetroConfig(__dirname),
  // Metro's cache keeps these settings inlined, so a new server address would otherwise ship as the old one.
  cacheVersion: JSON.stringify(
    Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
  ),
};
