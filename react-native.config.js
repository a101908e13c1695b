const { existsSync } = require('node:fs');
const path = require('node:path');

const FIREBASE_CONFIG_FILES = ['google-services.json', 'GoogleService-Info.plist'];
const UNLINKED = { platforms: { ios: null, android: null } };

const hasFirebase = FIREBASE_CONFIG_FILES.every((file) => existsSync(path.join(__dirname, file)));

// Autolinked Firebase modules add build steps that fail without the configuration files.
module.exports = {
  dependencies: hasFirebase
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
