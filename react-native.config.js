module.exports = {
  dependencies: {
    // iOS scans with its own detector, and this package's ML Kit is reported to break its simulators.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
