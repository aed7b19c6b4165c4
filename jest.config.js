const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

// The phone's zone. Being behind UTC, it shows up any date that is read as an instant.
process.env.TZ = 'America/Los_Angeles';

const SOURCE = '\\.[jt]sx?$';

function project(platform, { watchPlugins: _unused, ...preset }) {
    const { caller } = preset.transform[SOURCE][1];
    const compiled = (more) => [
        'babel-jest',
        { caller: { ...caller, ...more }, plugins: [require.resolve('./__tests__/support/lazyImports.js')] },
    ];
    const { [SOURCE]: _replaced, ...assets } = preset.transform;
    return {
        ...preset,
        roots: ['__tests__', 'app', 'components', 'src'],
        testMatch: ['<rootDir>/__tests__/*.test.ts'],
        transform: {
            // As in the app's own build, the React Compiler leaves packages alone.
            [`/(node_modules|__tests__)/.*${SOURCE}`]: compiled({}),
            [SOURCE]: compiled({ supportsReactCompiler: true }),
            ...assets,
        },
        displayName: platform,
        setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
    };
}

module.exports = {
    projects: [project('ios', getIOSPreset()), project('android', getAndroidPreset())],
    maxWorkers: 2,
    // With an empty cache, a file's first test waits while the whole app is compiled.
    testTimeout: 300_000,
};
