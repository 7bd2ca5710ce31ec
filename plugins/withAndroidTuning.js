const {
  AndroidConfig,
  withAndroidManifest,
  withAndroidStyles,
  withGradleProperties,
} = require('expo/config-plugins');

const STORAGE_SIZE_KEY = 'AsyncStorage_db_size_in_MB';

// AsyncStorage's default limit of 6 MB is smaller than the downloaded content.
const withLargerStorage = (config) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = [
      ...modConfig.modResults.filter(({ key }) => key !== STORAGE_SIZE_KEY),
      { type: 'property', key: STORAGE_SIZE_KEY, value: '64' },
    ];
    return modConfig;
  });

// Android 15 breaks lines by glyph bounds while React Native measures advances, which hides last words.
const withAdvanceBasedLineBreaks = (config) =>
  withAndroidStyles(config, (modConfig) => {
    const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;
    const textStyle = { name: 'MoynaTextView', parent: 'Widget.AppCompat.TextView' };
    modConfig.modResults = [
      { parent: textStyle, name: 'android:useBoundsForWidth', value: 'false', targetApi: '35' },
      {
        parent: getAppThemeGroup(),
        name: 'android:textViewStyle',
        value: `@style/${textStyle.name}`,
      },
    ].reduce(
      (styles, item) => assignStylesValue(styles, { add: true, ...item }),
      modConfig.modResults,
    );
    return modConfig;
  });

// A change of font or display size would recreate the activity, and expo-speech never restarts its engine.
const withSizeChangesHandled = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$;
    const changes = [...attributes['android:configChanges'].split('|'), 'fontScale', 'density'];
    attributes['android:configChanges'] = [...new Set(changes)].join('|');
    return modConfig;
  });

module.exports = (config) =>
  withSizeChangesHandled(withAdvanceBasedLineBreaks(withLargerStorage(config)));
