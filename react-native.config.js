module.exports = {
  dependencies: {
    // iOS reads QR codes with the camera library alone. This package would add
    // ML Kit there, which needs iOS 15.5 and is reported to break simulators.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
