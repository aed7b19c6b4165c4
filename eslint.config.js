const expo = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig } = require('eslint/config');

const TESTS = ['**/__tests__/**', 'e2e/**'];

/** Imports run one way: app → components → state → services → domain ← server. */
function layer(files, forbidden) {
    const patterns = [
        { regex: '^\\.', message: 'Use the @/ alias.' },
        ...forbidden.map((folder) => ({ regex: `^@/${folder}(/|$)`, message: 'Imports run one way.' })),
    ];
    return { files: [files], ignores: TESTS, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const SCREENS = ['app', 'components'];

module.exports = defineConfig([
    { ignores: ['dist', '.expo', 'test-results', 'expo-env.d.ts'] },
    expo,
    {
        // They flag the documented way to use dayjs and i18next.
        rules: { 'import/no-named-as-default': 'off', 'import/no-named-as-default-member': 'off' },
    },
    {
        files: ['*.js', 'scripts/**'],
        languageOptions: { globals: { __dirname: 'readonly' } },
    },
    {
        files: ['**/*.ts', '**/*.tsx'],
        ignores: TESTS,
        rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
    },
    layer('app/**', ['server']),
    layer('components/**', ['app', 'server']),
    layer('src/state/**', [...SCREENS, 'server']),
    layer('src/{services,i18n,theme}/**', [...SCREENS, 'server', 'src/state']),
    layer('src/domain/**', [...SCREENS, 'server', 'src/(state|services|i18n|theme)']),
    layer('server/**', [...SCREENS, 'src/(state|services|theme)']),
    {
        files: ['{app,components}/**/*.tsx'],
        ignores: TESTS,
        plugins: { i18next },
        rules: {
            'i18next/no-literal-string': [
                'error',
                {
                    mode: 'jsx-only',
                    'jsx-attributes': {
                        include: ['.*[lL]abel', 'title', 'eyebrow', 'text', 'detail', 'placeholder', 'alt'],
                    },
                    callees: { include: ['$^'] },
                    'object-properties': { include: ['label'] },
                },
            ],
            'no-restricted-syntax': [
                'error',
                {
                    selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
                    message: 'Colours come from the palette.',
                },
            ],
        },
    },
]);
