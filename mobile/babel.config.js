module.exports = {
  presets: ['babel-preset-expo'],
  // Imports only the parts of Paper that are used.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
