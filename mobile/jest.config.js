// The same tests run under the iOS and Android presets.
const project = (platform) => {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`)
  return {
    ...preset,
    displayName: platform,
    // The app's own code goes through React Compiler, as it does in a build. The first pattern that matches wins.
    transform: {
      'mobile[/\\\\](app|components|lib)[/\\\\].*\\.tsx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
      ...preset.transform,
    },
    testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
    resolver: '<rootDir>/test/support/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/$1',
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(.pnpm|', '(.pnpm|p-limit|yocto-queue|'),
    ),
  }
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  testTimeout: 120_000,
  // A worker grows to 800 MB in two files. On a busy machine it can then miss the half second that Jest gives it to exit.
  workerIdleMemoryLimit: '400MB',
}
