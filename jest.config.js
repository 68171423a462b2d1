// A zone with daylight saving, far from UTC, so that date tests mean the same on every machine.
process.env.TZ = 'America/New_York';

const untranspiled =
    '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list|@gorhom|nativewind';

const common = {
    moduleNameMapper: { '\\.css$': '<rootDir>/testing/emptyModule.js', '^@/(.*)$': '<rootDir>/$1' },
    modulePathIgnorePatterns: ['<rootDir>/dist/'],
};

const phone = (platform) => ({
    ...common,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{app,components,hooks}/**/*.test.tsx', '<rootDir>/lib/{services,stores}/**/*.test.ts'],
    setupFiles: ['<rootDir>/testing/phoneSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/testing/freshPhone.ts'],
    resolver: '<rootDir>/testing/resolver.js',
    transformIgnorePatterns: [
        `/node_modules/(?!(${untranspiled}))`,
        '/node_modules/react-native-reanimated/plugin/',
        '/node_modules/@react-native/babel-preset/',
    ],
});

const node = {
    ...common,
    displayName: 'node',
    testEnvironment: 'node',
    testMatch: ['<rootDir>/{server,data,config,lib/utils}/**/*.test.ts'],
    testPathIgnorePatterns: ['\\.redis\\.test\\.ts$'],
};

// React Native loads lazily, so on a cold cache the first test of a file also waits for Babel.
module.exports = { projects: [node, phone('ios'), phone('android')], testTimeout: 300000 };
