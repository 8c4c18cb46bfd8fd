module.exports = {
  dependencies: {
    // iOS scans with the system's detector, so it need not link Google ML Kit.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
