const expoPreset = require('jest-expo/jest-preset');

/** Packages outside the preset's list that publish only ES modules. */
const ES_MODULE_PACKAGES = [
  '@shopify/react-native-skia',
  'd3-',
  'image-dimensions',
  'internmap',
  'memoize-one',
];

const BABEL_TRANSFORM = expoPreset.transform['\\.[jt]sx?$'];

function createSharedOptions(transformedPackages) {
  const [packagePattern, ...otherPatterns] = expoPreset.transformIgnorePatterns;
  return {
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${transformedPackages.join('|')}|`),
      ...otherPatterns,
    ],
    modulePathIgnorePatterns: ['<rootDir>/output/'],
  };
}

module.exports = {
  // With a cold cache, the first test of a screen file also transforms React Native and every route.
  testTimeout: 180_000,
  projects: [
    {
      ...createSharedOptions([...ES_MODULE_PACKAGES, '@litertjs']),
      displayName: 'unit',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      testEnvironment: '<rootDir>/test/support/webAssemblyEnvironment.js',
      transform: { ...expoPreset.transform, '\\.mjs$': BABEL_TRANSFORM },
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpConsole.ts'],
    },
    {
      ...createSharedOptions(ES_MODULE_PACKAGES),
      displayName: 'screens',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/test/{screens,acceptance,platform}/**/*.test.{ts,tsx}'],
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFilesAfterEnv: [
        '<rootDir>/test/support/setUpConsole.ts',
        '<rootDir>/test/support/setUpScreens.ts',
      ],
    },
  ],
};
