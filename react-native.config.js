const {existsSync} = require('node:fs');
const {join} = require('node:path');

const hasIosFirebaseConfig = existsSync(join(__dirname, 'ios/GoogleService-Info.plist'));

module.exports = {
  dependencies: {
    // iOS scans with its own detector, and this package's ML Kit is reported to break its simulators.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
    // Its build phase uploads debug symbols, and fails without Firebase's configuration file.
    '@react-native-firebase/crashlytics': {
      platforms: hasIosFirebaseConfig ? {} : {ios: {scriptPhases: []}},
    },
  },
};
