const { createMetroConfig } = require('@apricate/app/metro.shared');

module.exports = createMetroConfig(__dirname);
