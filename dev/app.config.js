const { expo } = require('../app.json');

// This folder is its own Expo project, so the pictures and plugins are one folder up.
const shared = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

module.exports = {
  ...shared,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};
