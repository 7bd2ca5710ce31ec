const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  '@gorhom',
  'cmu-pronouncing-dictionary',
  'immer',
  'lottie-react-native',
  'react-redux',
  'standard-navigation',
];
const transformIgnorePatterns = [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`];

const buildPlatformProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: [
    '<rootDir>/api',
    '<rootDir>/screens',
    '<rootDir>/src',
    '<rootDir>/test',
    '<rootDir>/utils',
  ],
  testPathIgnorePatterns: ['<rootDir>/test/integration/'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  transformIgnorePatterns,
});

const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.m?js$': 'babel-jest' },
  testMatch: ['**/*.test.{js,mjs}'],
  transformIgnorePatterns,
};

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1GB',
  projects: [
    buildPlatformProject('android'),
    buildPlatformProject('ios'),
    { ...nodeProject, displayName: 'scripts', roots: ['<rootDir>/scripts', '<rootDir>/dev'] },
    { ...nodeProject, displayName: 'integration', roots: ['<rootDir>/test/integration'] },
  ],
};
