const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './src/global.css',
  // NativeWind defaults to a 14 px rem on native platforms; the design tokens assume 16 px.
  inlineRem: 16,
});
