const ES_MODULE_PACKAGES = [
  'music-metadata',
  '@borewit/text-codec',
  'media-typer',
  'strtok3',
  'token-types',
  'win-guid',
];

module.exports = {
  displayName: 'server',
  rootDir: '..',
  testMatch: ['<rootDir>/tests/server/**/*.test.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: { '\\.[jt]s$': require.resolve('./jestTransformer.js') },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
};
