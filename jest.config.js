const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify',
  'victory-native',
  'd3-',
  'internmap',
  'lucide-react-native',
];

function createMobileProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const babelTransform = [
    'babel-jest',
    {
      presets: [require.resolve('expo/internal/babel-preset')],
      caller: { name: 'metro', bundler: 'jest', platform },
    },
  ];
  return {
    displayName: platform,
    rootDir: 'apps/mobile',
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    testEnvironment: '<rootDir>/test/environment.js',
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [
      '@shopify/react-native-skia/jestSetup.js',
      'react-native-gesture-handler/jestSetup.js',
      '<rootDir>/test/setup.js',
    ],
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = {
  testTimeout: 180_000,
  workerIdleMemoryLimit: '2GB',
  projects: [createMobileProject('ios'), createMobileProject('android')],
};
