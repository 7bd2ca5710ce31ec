module.exports = {
  dependencies: {
    // This build phase uploads dSYM files with ios/GoogleService-Info.plist. Prebuild never writes
    // that path, so the phase fails every iOS build. docs/store-release.md gives the upload command.
    '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } },
  },
};
