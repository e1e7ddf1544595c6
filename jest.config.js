function createProject(platform) {
  const caller = { name: 'metro', bundler: 'jest', platform };
  return {
    preset: `jest-expo/${platform}`,
    // As in Metro, React Compiler applies to our code only.
    transform: {
      '/node_modules/.+\\.[jt]sx?$': ['babel-jest', { caller }],
      '\\.[jt]sx?$': ['babel-jest', { caller: { ...caller, supportsReactCompiler: true } }],
    },
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/output/'],
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/e2e/'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 120_000,
};
