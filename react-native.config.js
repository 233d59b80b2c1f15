const path = require('node:path');

module.exports = {
  dependencies: {
    'device-support': { root: path.join(__dirname, 'modules/device-support') },
    // On iOS ML Kit sends usage analytics, so the system's Vision reads receipts there.
    '@react-native-ml-kit/text-recognition': { platforms: { ios: null } },
  },
};
