const ESM_PACKAGES = ['cmu-pronouncing-dictionary', 'p-timeout'];

module.exports = {
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: [
        '<rootDir>/{dev,dictionary,helpers,recognition,scripts,store,views}/**/*.test.ts',
      ],
      transformIgnorePatterns: [
        `node_modules/(?!(${ESM_PACKAGES.join('|')})/)`,
      ],
    },
  ],
};
