const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// Fails the release build, which would otherwise throw only when the app is launched.
const { NODE_ENV, EXPO_PUBLIC_API_URL = '' } = process.env;
if (NODE_ENV === 'production' && !EXPO_PUBLIC_API_URL.startsWith('https://')) {
  throw new Error(
    `a release build needs an https EXPO_PUBLIC_API_URL, received "${EXPO_PUBLIC_API_URL}"`,
  );
}

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './src/global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
