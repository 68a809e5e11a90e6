module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Rewrites Paper imports so that release bundles hold only the components in use.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
