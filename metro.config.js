const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './src/styles/global.css',
  // NativeWind's default of 14 would make Android spacing differ from the design's 16.
  inlineRem: 16,
});
