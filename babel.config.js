// babel-preset-expo inlines process.env.EXPO_OS and adds the react-native-worklets plugin.
module.exports = {presets: ['babel-preset-expo']};
