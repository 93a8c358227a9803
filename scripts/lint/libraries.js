const NATIVE = {
  group: [
    '@bam.tech/*',
    '@dr.pogodin/*',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    'react-native-*',
    // These have browser builds, so any view may use them.
    '!react-native-gesture-handler',
    '!react-native-reanimated',
    '!react-native-safe-area-context',
    '!react-native-screens',
    '!react-native-svg',
    '!react-native-worklets',
  ],
  message: 'A native library belongs behind an adapter in libs/device.',
};

const NATIVE_BUT_WIDGETS = {
  ...NATIVE,
  group: [...NATIVE.group, '!react-native-android-widget'],
};

const AI_SDKS = {
  group: ['/openai', '/@google/genai'],
  allowTypeImports: true,
  message: 'It cannot load on Hermes. Import its types, and use fetch.',
};

const IMPURE = {
  group: [
    '/react*',
    '/@react*',
    '/@gorhom',
    '/@shopify',
    '/@reduxjs',
    '/redux*',
  ],
  message: 'libs/core is pure: no React and no store.',
};

const RANDOM_IDS = {
  group: ['/uuid'],
  importNames: ['v1', 'v4', 'v6', 'v7'],
  message: 'libs/core is pure: take new ids as an argument.',
};

module.exports = { NATIVE, NATIVE_BUT_WIDGETS, AI_SDKS, IMPURE, RANDOM_IDS };
