// What a store build starts from: the generated native projects and the release bundle. Neither needs an SDK.
module.exports = {
    testEnvironment: 'node',
    testMatch: ['<rootDir>/native/*.test.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    modulePathIgnorePatterns: ['<rootDir>/dist/'],
    testTimeout: 600000,
};
