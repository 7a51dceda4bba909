module.exports = {
  dependencies: {
    // The library is for iOS, and its Android folder is a template that does not compile.
    'react-native-watch-connectivity': { platforms: { android: null } },
    // Its ML Kit reports to Google, which only Android lets us stop. iOS has Apple's Vision.
    'react-native-vision-camera-ocr-plus': { platforms: { ios: null } },
  },
};
