module.exports = {
  dependencies: {
    // The library is for iOS, and its Android folder is a template that does not compile.
    'react-native-watch-connectivity': { platforms: { android: null } },
  },
};
