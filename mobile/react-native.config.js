module.exports = {
  dependencies: {
    // iOS scans with the camera's own output, and this package is reported to
    // break simulator builds.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
