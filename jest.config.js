const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
};

const SCRIPT_PATTERN = '\\.[jt]sx?$';

/** The preset's Babel transform with React Compiler, which `app.json` enables for the app's bundles. */
function createCompilerTransform(platform) {
  const [transformer, options] = require(`jest-expo/${platform}/jest-preset`).transform[SCRIPT_PATTERN];
  return [transformer, { ...options, caller: { ...options.caller, supportsReactCompiler: true } }];
}

function createScreenProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: { [SCRIPT_PATTERN]: createCompilerTransform(platform) },
    testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/setupScreens.ts'],
  };
}

module.exports = {
  // The first render transforms React Native, which can take a minute on a cold cache.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{domain,database,services}/**/*.test.ts'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
