const { darkColors } = require('../../src/shared/theme/palette.ts');

// A watch is always dark.
const { page, card, text, textQuiet, valid, expiring, expired } = darkColors;

/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'StampfoldWatch',
  displayName: 'Stampfold',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/icon.png',
  frameworks: ['SwiftUI', 'WatchConnectivity'],
  colors: { $accent: text, page, card, text, textQuiet, valid, expiring, expired },
};
