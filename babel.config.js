const path = require('node:path');

module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Rewrites Paper imports so that release bundles hold only the components in use.
    production: { plugins: ['react-native-paper/babel'] },
    // Expo enables React Compiler for Metro only, and tests have to run the same code.
    test: {
      plugins: [['babel-plugin-react-compiler', { sources: [path.join(__dirname, 'src')] }]],
    },
  },
};
