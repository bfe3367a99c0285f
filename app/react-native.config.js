module.exports = {
  dependencies: {
    // Its own setting reads `reactNativeHost`, which the package list may not have.
    'react-native-notifications': {
      platforms: { android: { packageInstance: 'new RNNotificationsPackage(getApplication())' } },
    },
  },
};
