const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// A folder may import from its own row and the rows below it.
const LAYERS = [
    ['app'],
    ['components'],
    ['hooks'],
    ['context'],
    ['lib/services', 'lib/stores'],
    ['lib/utils'],
    ['data'],
    ['types', 'config'],
];
const APP_FOLDERS = LAYERS.flat();
const PHONE_ONLY = LAYERS.slice(0, 5).flat();
const TESTS = ['**/*.test.{ts,tsx}', 'testing/**', 'e2e/**'];
const paths = (folders) => folders.map((folder) => `./${folder}`);

const importDirection = [
    ...LAYERS.slice(1).map((layer, index) => ({
        target: paths(layer),
        from: paths(LAYERS.slice(0, index + 1).flat()),
        message: 'Imports run down the layers, never up.',
    })),
    {
        target: paths(APP_FOLDERS),
        from: paths(['server', 'scripts', 'bench', 'testing']),
        message: 'This would end up in the phone bundle.',
    },
    { target: './server', from: paths(PHONE_ONLY), message: 'The backend shares only the pure layers.' },
];

const HERMES = 'Hermes lacks this, so it would crash on a phone.';
const missingIntl = ['DisplayNames', 'Segmenter', 'RelativeTimeFormat', 'PluralRules', 'ListFormat'];

module.exports = defineConfig([
    { ignores: ['dist', '.expo', 'android', 'ios', 'test-results', 'coverage'] },
    expo,
    { settings: { 'import/resolver': { typescript: true } } },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: TESTS,
        rules: {
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/explicit-module-boundary-types': 'error',
            'import/no-restricted-paths': ['error', { zones: importDirection }],
        },
    },
    {
        files: APP_FOLDERS.map((folder) => `${folder}/**/*.{ts,tsx}`),
        ignores: TESTS,
        rules: {
            'no-restricted-imports': [
                'error',
                {
                    name: 'react-native',
                    importNames: ['Pressable'],
                    message: 'Use Tappable, which guards against double taps.',
                },
            ],
            'no-restricted-globals': ['error', { name: 'crypto', message: HERMES }],
            'no-restricted-properties': [
                'error',
                { property: 'toSorted', message: HERMES },
                { property: 'formatToParts', message: HERMES },
                { object: 'globalThis', property: 'crypto', message: HERMES },
                ...missingIntl.map((property) => ({ object: 'Intl', property, message: HERMES })),
            ],
            'no-restricted-syntax': [
                'error',
                { selector: 'Literal[regex.flags=/v/]', message: HERMES },
                { selector: '[callee.name="RegExp"][arguments.1.value=/v/]', message: HERMES },
                { selector: 'Property[key.name="notation"][value.value="compact"]', message: HERMES },
                {
                    selector: 'JSXAttribute[name.name="style"] > JSXExpressionContainer > ArrowFunctionExpression',
                    message: 'NativeWind drops function styles on a phone. Use active: classes.',
                },
            ],
        },
    },
    { files: ['testing/**/*.js'], languageOptions: { globals: { jest: 'readonly' } } },
    { files: ['*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
